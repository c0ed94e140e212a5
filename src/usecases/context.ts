import type { Workspace } from '../api/types';
import type { Database } from '../database/Database';
import { AppError } from '../domain/errors';
import { hasPermission, type Permission } from '../domain/permissions';

/** What an offline user action needs. The value of `useWorkspace()` is one. */
export interface ChangeContext {
  userId: string;
  workspace: Workspace;
  database: Database;
}

export function requirePermission({ workspace }: ChangeContext, permission: Permission): void {
  if (!hasPermission(workspace.role, permission)) {
    throw new AppError(
      'permission_denied',
      `Role ${workspace.role} lacks permission ${permission}.`,
    );
  }
}
