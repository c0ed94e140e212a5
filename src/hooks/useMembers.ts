import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../api/types';
import type { Person } from '../components/ui';
import type { Database } from '../database/Database';
import { canReadLogbook } from '../domain/members/grants';
import { listRecords } from '../repositories/recordRepository';
import { useWorkspace } from '../store/contexts';
import { useLocalQuery } from './useLocalQuery';

export interface Team {
  /** Active members, by name. */
  members: Member[];
  /** True for a workspace of one, whose screens leave out everything about people. */
  isSolo: boolean;
  /** Also names removed members, and people whom a collaborator may not see. */
  getPerson(userId: string): Person;
  listLogbookMembers(logbookId: string): Member[];
}

/** Sorted once for all callers, since every row of a list names a person. */
async function loadMembers(database: Database, workspaceId: string) {
  const records = await listRecords(database, workspaceId, 'member');
  return {
    membersById: new Map<string, Member>(records.map(member => [member.id, member])),
    members: records
      .filter(member => member.status === 'active')
      .sort((first, second) => first.display_name.localeCompare(second.display_name)),
  };
}

export function useMembers(): Team {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const { data } = useLocalQuery(['team'], ['members'], loadMembers);
  return useMemo(() => {
    const members = data?.members ?? [];
    return {
      members,
      isSolo: members.length <= 1,
      getPerson: userId =>
        userId === user.id
          ? user
          : (data?.membersById.get(userId) ?? {
              id: userId,
              display_name: t('common.formerMember'),
            }),
      listLogbookMembers: logbookId => members.filter(member => canReadLogbook(member, logbookId)),
    };
  }, [data, t, user]);
}
