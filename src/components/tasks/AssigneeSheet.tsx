import { useTranslation } from 'react-i18next';

import { useAssignableMembers } from '../../hooks/useTasks';
import { OptionSheet } from '../ui';
import { listAssigneeOptions } from './taskOptions';

interface AssigneeSheetProps {
  /** Offers only those who can work in all of these. */
  logbookIds: string[];
  /** Undefined where several tasks have different assignees. */
  assigneeId?: string | null;
  onSelect: (assigneeId: string | null) => void;
  onClose: () => void;
}

export function AssigneeSheet({ logbookIds, assigneeId, onSelect, onClose }: AssigneeSheetProps) {
  const { t } = useTranslation();
  const members = useAssignableMembers(logbookIds);
  return (
    <OptionSheet<string | null>
      title={t('tasks.form.assignee')}
      options={listAssigneeOptions(members)}
      selectedValues={assigneeId === undefined ? [] : [assigneeId]}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
