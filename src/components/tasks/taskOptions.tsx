import { t } from 'i18next';

import type { Logbook, Member } from '../../api/types';
import { getLogbookIconName } from '../logbooks/LogbookIcon';
import type { Option } from '../ui';
import { AssigneeAvatar } from './AssigneeAvatar';

export const OPTION_AVATAR_SIZE = 32;

export function listLogbookOptions(logbooks: Logbook[]): Option<string>[] {
  return logbooks
    .map(logbook => ({ value: logbook.id, label: logbook.name, icon: getLogbookIconName(logbook) }))
    .sort((first, second) => first.label.localeCompare(second.label));
}

/** The first option, null, is no assignee. */
export function listAssigneeOptions(members: Member[]): Option<string | null>[] {
  return [null, ...members].map(member => ({
    value: member?.id ?? null,
    label: member?.display_name ?? t('tasks.unassigned'),
    leading: <AssigneeAvatar person={member} size={OPTION_AVATAR_SIZE} />,
  }));
}
