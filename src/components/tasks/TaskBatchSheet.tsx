/** The sheets that reassign or reschedule one task or many. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import { isTaskDate } from '../../domain/tasks/validation';
import { useAction } from '../../hooks/useAction';
import { getNow } from '../../hooks/useNow';
import { formatLongDate } from '../../i18n/format';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { reassignTasks, rescheduleTasks } from '../../usecases/tasks';
import { Button, Sheet } from '../ui';
import { AssigneeSheet } from './AssigneeSheet';
import { DueDateField } from './DueDateField';
import { useAssigneeLookup } from './useAssigneeLookup';

export type BatchOperation = 'reassign' | 'reschedule';

interface BatchSheetProps {
  tasks: Task[];
  onSaved?: () => void;
  onClose: () => void;
}

function ReassignSheet({ tasks, onSaved, onClose }: BatchSheetProps) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const getAssignee = useAssigneeLookup();
  const reassign = useAction(async (assigneeId: string | null) => {
    await reassignTasks(context, tasks, assigneeId);
    const { person, name } = getAssignee(assigneeId);
    showToast({
      message: person ? t('tasks.actions.reassigned', { name }) : t('tasks.actions.leftUnassigned'),
    });
    onSaved?.();
  });
  return (
    <AssigneeSheet
      logbookIds={[...new Set(tasks.map(task => task.logbook_id))]}
      assigneeId={tasks.length === 1 ? tasks[0]?.assignee_id : undefined}
      onSelect={reassign.run}
      onClose={onClose}
    />
  );
}

function RescheduleSheet({ tasks, onSaved, onClose }: BatchSheetProps) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const [dueDate, setDueDate] = useState(() => tasks[0]?.schedule.due_date ?? getNow().date);
  const isValid = isTaskDate(dueDate);
  const reschedule = useAction(async () => {
    await rescheduleTasks(context, tasks, dueDate);
    showToast({ message: t('tasks.actions.rescheduled', { date: formatLongDate(dueDate) }) });
    onClose();
    onSaved?.();
  });
  return (
    <Sheet
      title={t('tasks.actions.reschedule')}
      subtitle={t('tasks.actions.rescheduleHint')}
      onClose={onClose}
      footer={
        <Button
          fill
          label={t('tasks.actions.move')}
          disabled={!isValid}
          isBusy={reschedule.isBusy}
          onPress={reschedule.run}
        />
      }
    >
      <DueDateField
        value={dueDate}
        error={isValid ? undefined : t('tasks.issues.dateOutOfRange')}
        onChange={setDueDate}
      />
    </Sheet>
  );
}

export function TaskBatchSheet({
  operation,
  ...sheet
}: BatchSheetProps & { operation: BatchOperation }) {
  return operation === 'reassign' ? <ReassignSheet {...sheet} /> : <RescheduleSheet {...sheet} />;
}
