import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import type { Now } from '../../domain/tasks/agenda';
import { isOpen } from '../../domain/tasks/status';
import { useRecordMap } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { usePullToSync } from '../../hooks/useSyncStatus';
import { formatCount } from '../../i18n/format';
import type { Local } from '../../repositories/recordRepository';
import { useWorkspace } from '../../store/contexts';
import { spacing } from '../../theme';
import { ErrorState, Row, SkeletonList, Text, useContentStyle } from '../ui';
import { ReminderOffer } from './ReminderOffer';
import { TaskCard } from './TaskCard';
import { useAssigneeLookup } from './useAssigneeLookup';
import type { TaskListState, TaskSection } from './useTaskList';

function GroupHeading({ section: { group, data } }: { section: TaskSection }) {
  const { t } = useTranslation();
  if (group === null) {
    return <View style={styles.separator} />;
  }
  return (
    <Row align="baseline" style={styles.heading}>
      <Text
        role="heading"
        aria-level={2}
        variant="bodyStrong"
        color={group === 'overdue' ? 'danger' : 'text'}
      >
        {t(`tasks.groups.${group}`)}
      </Text>
      <Text variant="secondary" color="muted" isNumeric>
        {formatCount(data.length)}
      </Text>
    </Row>
  );
}

function Separator() {
  return <View style={styles.separator} />;
}

interface TaskListProps {
  list: TaskListState;
  now: Now;
  header: ReactElement;
  emptyState: ReactElement;
  selectedIds: ReadonlySet<string | undefined>;
  isSelecting: boolean;
  onPressTask: (taskId: string) => void;
}

export function TaskList({
  list,
  now,
  header,
  emptyState,
  selectedIds,
  isSelecting,
  onPressTask,
}: TaskListProps) {
  const navigation = useNavigation();
  const { can, userId } = useWorkspace();
  const { isSolo } = useMembers();
  const getAssignee = useAssigneeLookup();
  const logbooksById = useRecordMap('logbook');
  const showsAssignees = can('manage_tasks') && !isSolo;
  const hasOwnOpenTask = list.sections?.some(({ data }) =>
    data.some(task => task.assignee_id === userId && isOpen(task)),
  );

  function renderEmptyState() {
    if (list.error) {
      return <ErrorState error={list.error} onRetry={list.refetch} />;
    }
    return list.sections ? (
      emptyState
    ) : (
      <View style={styles.footer}>
        <SkeletonList />
      </View>
    );
  }

  return (
    <SectionList<Local<'task'>, TaskSection>
      {...usePullToSync()}
      sections={list.sections ?? []}
      keyExtractor={task => task.id}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      onEndReached={list.loadMore}
      contentContainerStyle={[
        useContentStyle({ hasFloatingButton: can('manage_tasks') }),
        styles.content,
      ]}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={hasOwnOpenTask ? <ReminderOffer /> : null}
      ListFooterComponentStyle={styles.footer}
      ItemSeparatorComponent={Separator}
      renderSectionHeader={({ section }) => <GroupHeading section={section} />}
      renderItem={({ item: task }) => (
        <TaskCard
          task={task}
          now={now}
          logbookName={logbooksById.get(task.logbook_id)?.name}
          assignee={showsAssignees ? getAssignee(task.assignee_id) : undefined}
          isSelected={selectedIds.has(task.id)}
          isSelecting={isSelecting}
          onPress={() => onPressTask(task.id)}
          onAddProgress={
            isOpen(task) && !showsAssignees && !isSelecting
              ? () => navigation.navigate('AddProgress', { taskId: task.id })
              : undefined
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md },
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm, paddingHorizontal: spacing.xxs },
  separator: { height: 10 },
  footer: { marginTop: spacing.lg },
});
