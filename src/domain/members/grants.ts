import type { Member, Schemas } from '../../api/types';

/** A role, and the logbooks that it applies to. Null `logbook_ids` grant every logbook. */
export type AccessGrant = Schemas['AccessGrant'];

export const GRANTABLE_ROLES: AccessGrant['role'][] = ['admin', 'member', 'viewer'];

export function isCollaborator(member: Pick<Member, 'logbook_ids'>): boolean {
  return member.logbook_ids !== null;
}

export function canReadLogbook(member: Pick<Member, 'logbook_ids'>, logbookId: string): boolean {
  return member.logbook_ids?.includes(logbookId) ?? true;
}

/** The only admin besides the owner may not demote themself. */
export function isLastAdmin(userId: string, members: Member[]): boolean {
  const admins = members.filter(member => member.role === 'admin');
  return admins.length === 1 && admins[0]?.id === userId;
}

export function hasSameLogbooks(first: string[] | null, second: string[] | null): boolean {
  if (first === null || second === null) {
    return first === second;
  }
  return first.length === second.length && first.every(id => second.includes(id));
}
