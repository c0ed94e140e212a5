import { useEffect } from 'react';

import { TaskDetailView } from '../../components/tasks/TaskDetailView';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { ScreenProps } from '../../navigation/routes';
import { findTaskWorkspaceId } from '../../repositories/taskRepository';
import { useWorkspace } from '../../store/contexts';

export function TaskDetailScreen({ route, navigation }: ScreenProps<'TaskDetail'>) {
  const { taskId } = route.params;
  const { workspace, selectWorkspace } = useWorkspace();
  const { data: taskWorkspaceId } = useLocalQuery(['taskWorkspace', taskId], ['tasks'], database =>
    findTaskWorkspaceId(database, taskId),
  );

  // A reminder or an email can link to a task of another of the user's workspaces.
  useEffect(() => {
    if (taskWorkspaceId && taskWorkspaceId !== workspace.id) {
      void selectWorkspace(taskWorkspaceId, `/tasks/${taskId}`);
    }
  }, [taskWorkspaceId, workspace.id, selectWorkspace, taskId]);

  return <TaskDetailView taskId={taskId} onOpenTask={id => navigation.setParams({ taskId: id })} />;
}
