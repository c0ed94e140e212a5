/** The permission table, shared with the server through `contracts/permissions.json`. */
import type { Role } from '../api/types';

const VIEWER_PERMISSIONS = ['export_reports'] as const;
const MEMBER_PERMISSIONS = [
  ...VIEWER_PERMISSIONS,
  'create_entries',
  'comment',
  'sign',
  'work_on_tasks',
] as const;
const ADMIN_PERMISSIONS = [
  ...MEMBER_PERMISSIONS,
  'edit_any_entry',
  'manage_logbooks',
  'manage_tags',
  'manage_tasks',
  'manage_templates',
  'manage_members',
  'manage_workspace',
  'transfer_data',
] as const;
const OWNER_PERMISSIONS = [...ADMIN_PERMISSIONS, 'manage_plan', 'delete_workspace'] as const;

export type Permission = (typeof OWNER_PERMISSIONS)[number];

export const PERMISSIONS_BY_ROLE: Record<Role, readonly Permission[]> = {
  viewer: VIEWER_PERMISSIONS,
  member: MEMBER_PERMISSIONS,
  admin: ADMIN_PERMISSIONS,
  owner: OWNER_PERMISSIONS,
};

export function hasPermission(role: Role, permission: Permission): boolean {
  return PERMISSIONS_BY_ROLE[role].includes(permission);
}

export function canEditEntry(role: Role, entry: { isAuthor: boolean; isLocked: boolean }): boolean {
  if (hasPermission(role, 'edit_any_entry')) {
    return true;
  }
  return hasPermission(role, 'create_entries') && entry.isAuthor && !entry.isLocked;
}
