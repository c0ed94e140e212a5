import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useWorkspace } from '../../store/contexts';
import { Button, EmptyState } from '../ui';
import type { TaskListName } from './useTaskList';

interface TaskListEmptyStateProps {
  listName: TaskListName;
  /** Set while a filter is applied. */
  onClearFilter?: () => void;
}

export function TaskListEmptyState({ listName, onClearFilter }: TaskListEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();
  if (onClearFilter) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('tasks.empty.filtered.title')}
        message={t('tasks.empty.filtered.message')}
      >
        <Button variant="secondary" label={t('tasks.filters.clear')} onPress={onClearFilter} />
      </EmptyState>
    );
  }
  const canCreate = listName === 'open' && can('manage_tasks');
  const key = canCreate ? 'admin' : listName;
  return (
    <EmptyState
      icon="checkmark-done"
      title={t(`tasks.empty.${key}.title`)}
      message={t(`tasks.empty.${key}.message`)}
    >
      {canCreate && (
        <Button
          icon="add"
          label={t('tasks.newTask')}
          onPress={() => navigation.navigate('TaskForm', {})}
        />
      )}
    </EmptyState>
  );
}
