import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../api/types';
import type { Person } from '../components/ui';
import { canReadLogbook } from '../domain/members/grants';
import { useWorkspace } from '../store/contexts';
import { useRecordMap } from './useLocalQuery';

export interface Team {
  /** Active members, by name. */
  members: Member[];
  /** True for a workspace of one, whose screens leave out everything about people. */
  isSolo: boolean;
  /** Also names removed members, and people whom a collaborator may not see. */
  getPerson(userId: string): Person;
  listLogbookMembers(logbookId: string): Member[];
}

export function useMembers(): Team {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const membersById = useRecordMap('member');
  return useMemo(() => {
    const members = [...membersById.values()]
      .filter(member => member.status === 'active')
      .sort((first, second) => first.display_name.localeCompare(second.display_name));
    return {
      members,
      isSolo: members.length <= 1,
      getPerson: userId =>
        userId === user.id
          ? user
          : (membersById.get(userId) ?? { id: userId, display_name: t('common.formerMember') }),
      listLogbookMembers: logbookId => members.filter(member => canReadLogbook(member, logbookId)),
    };
  }, [membersById, t, user]);
}
