import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Task } from '../../api/types';
import type { Now } from '../../domain/tasks/agenda';
import { isOpen } from '../../domain/tasks/status';
import { useMembers } from '../../hooks/useMembers';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTasks';
import { formatDay, formatLongDate } from '../../i18n/format';
import {
  formatClosedStatus,
  formatDue,
  formatForeignZone,
  formatRepeat,
} from '../../i18n/taskTexts';
import type { Local } from '../../repositories/recordRepository';
import { CommentSection } from '../comments/CommentSection';
import { FactRow, PersonValue } from '../entries/FactRow';
import { ListGroup, Notice, Pill, Row, Stack, Text } from '../ui';
import { AssigneeAvatar } from './AssigneeAvatar';
import { ProgressChart } from './ProgressChart';
import { ProgressEntryList } from './ProgressEntryList';
import { getTaskAppearance } from './taskAppearance';
import { TaskChecklist } from './TaskChecklist';
import { useAssigneeLookup } from './useAssigneeLookup';

function StatusPill({ task, now }: { task: Task; now: Now }) {
  const { t } = useTranslation();
  const { phase, tone } = getTaskAppearance(task, now);
  const due = formatDue(task.schedule, now.date);
  if (!isOpen(task)) {
    const icon = phase === 'done' ? 'checkmark-circle' : 'close-circle';
    return (
      <Pill
        tone={tone}
        icon={icon}
        label={`${formatClosedStatus(task)} · ${formatDay(task.closed_at)}`}
      />
    );
  }
  return phase === 'overdue' ? (
    <Pill tone={tone} icon="alert-circle" label={t('tasks.detail.overdue', { due })} />
  ) : (
    <Pill tone={tone} icon="time-outline" label={`${t(`tasks.status.${task.status}`)} · ${due}`} />
  );
}

function TaskFacts({ task, onOpenTask }: TaskDetailBodyProps) {
  const { t } = useTranslation();
  const { isSolo } = useMembers();
  const { data: successor } = useTask(task.successor_id);
  const { schedule } = task;
  const dueParts = [
    formatLongDate(schedule.due_date),
    schedule.due_time,
    formatForeignZone(schedule, task.due_at),
  ];
  return (
    <ListGroup>
      <FactRow icon="calendar-outline" label={t('tasks.detail.due')}>
        {dueParts.filter(Boolean).join(', ')}
      </FactRow>
      {task.repeat && (
        <FactRow icon="repeat" label={t('tasks.detail.repeats')}>
          {formatRepeat(task.repeat)}
        </FactRow>
      )}
      {successor && (
        <FactRow
          icon="arrow-forward"
          label={t('tasks.detail.nextOccurrence')}
          actionLabel={formatDay(successor.schedule.due_date)}
          onPress={() => onOpenTask(successor.id)}
        />
      )}
      {!isSolo && (
        <FactRow icon="person-outline" label={t('tasks.detail.createdBy')}>
          <PersonValue userId={task.creator_id} />
        </FactRow>
      )}
    </ListGroup>
  );
}

interface TaskDetailBodyProps {
  task: Local<'task'>;
  onOpenTask: (taskId: string) => void;
}

export function TaskDetailBody({ task, onOpenTask }: TaskDetailBodyProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { isSolo } = useMembers();
  const assignee = useAssigneeLookup()(task.assignee_id);
  return (
    <>
      <Stack gap="sm">
        <Text role="heading" aria-level={2} variant="title" selectable>
          {task.title}
        </Text>
        <Row wrap>
          <StatusPill task={task} now={now} />
          {!isSolo && (
            <Row>
              <AssigneeAvatar person={assignee.person} size={24} />
              <Text variant="secondary" color="secondary">
                {assignee.name}
              </Text>
            </Row>
          )}
        </Row>
        {task.instructions !== '' && (
          <Text color="secondary" selectable>
            {task.instructions}
          </Text>
        )}
      </Stack>
      {task.syncState === 'rejected' && (
        <Notice
          tone="danger"
          message={t('tasks.detail.refused')}
          action={{
            label: t('tasks.detail.review'),
            onPress: () => navigation.navigate('SyncStatus'),
          }}
        />
      )}
      <ProgressChart task={task} now={now} />
      {task.checklist.length > 0 && <TaskChecklist task={task} />}
      <ProgressEntryList task={task} />
      <TaskFacts task={task} onOpenTask={onOpenTask} />
      <CommentSection targetType="task" targetId={task.id} logbookId={task.logbook_id} />
    </>
  );
}
