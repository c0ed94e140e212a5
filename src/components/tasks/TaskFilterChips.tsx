import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '../../hooks/useLocalQuery';
import { useAssignableMembers } from '../../hooks/useTasks';
import type { TaskFilter } from '../../repositories/taskRepository';
import { useWorkspace } from '../../store/contexts';
import { Chip, ChipRow, IconTile, OptionSheet } from '../ui';
import { listAssigneeOptions, listLogbookOptions, OPTION_AVATAR_SIZE } from './taskOptions';
import { useAssigneeLookup } from './useAssigneeLookup';

const ANY = 'any';

interface TaskFilterChipsProps {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
  /** Left out while the list has nothing to select. */
  onStartSelection?: () => void;
}

/** An admin's filters. */
export function TaskFilterChips({ filter, onChange, onStartSelection }: TaskFilterChipsProps) {
  const { t } = useTranslation();
  const { userId } = useWorkspace();
  const members = useAssignableMembers([]);
  const getAssignee = useAssigneeLookup();
  const { data: logbooks = [] } = useRecords('logbook');
  const [openSheet, setOpenSheet] = useState<'assignee' | 'logbook' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { assigneeId, logbookId } = filter;
  const isMine = assigneeId === userId;

  return (
    <>
      <ChipRow>
        {members.length > 1 && (
          <>
            <Chip
              hasMenu
              label={
                assigneeId === undefined || isMine
                  ? t('tasks.filters.everyone')
                  : getAssignee(assigneeId).name
              }
              isSelected={!isMine}
              onPress={() => (isMine ? onChange({ logbookId }) : setOpenSheet('assignee'))}
            />
            <Chip
              label={t('tasks.filters.mine')}
              isSelected={isMine}
              onPress={() => onChange({ logbookId, assigneeId: isMine ? undefined : userId })}
            />
          </>
        )}
        <Chip
          hasMenu
          label={
            logbooks.find(logbook => logbook.id === logbookId)?.name ?? t('tasks.form.logbook')
          }
          isSelected={logbookId !== undefined}
          onPress={() => setOpenSheet('logbook')}
        />
        {onStartSelection && <Chip label={t('tasks.selection.start')} onPress={onStartSelection} />}
      </ChipRow>
      {openSheet === 'assignee' && (
        <OptionSheet<string | null>
          title={t('tasks.form.assignee')}
          options={[
            {
              value: ANY,
              label: t('tasks.filters.everyone'),
              leading: <IconTile name="people-outline" tone="neutral" size={OPTION_AVATAR_SIZE} />,
            },
            ...listAssigneeOptions(members),
          ]}
          selectedValues={[assigneeId === undefined ? ANY : assigneeId]}
          onSelect={value => onChange({ logbookId, assigneeId: value === ANY ? undefined : value })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'logbook' && (
        <OptionSheet
          title={t('tasks.form.logbook')}
          options={[
            { value: ANY, label: t('tasks.filters.allLogbooks'), icon: 'albums-outline' },
            ...listLogbookOptions(logbooks),
          ]}
          selectedValues={[logbookId ?? ANY]}
          onSelect={value => onChange({ assigneeId, logbookId: value === ANY ? undefined : value })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
