import { useTranslation } from 'react-i18next';

import { useMembers } from '../../hooks/useMembers';
import type { Person } from '../ui';

/** An unassigned task has a null `person`. */
export interface Assignee {
  person: Person | null;
  name: string;
}

export function useAssigneeLookup(): (assigneeId: string | null) => Assignee {
  const { t } = useTranslation();
  const { getPerson } = useMembers();
  return assigneeId => {
    const person = assigneeId === null ? null : getPerson(assigneeId);
    return { person, name: person?.display_name ?? t('tasks.unassigned') };
  };
}
