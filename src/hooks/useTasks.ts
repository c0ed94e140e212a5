import type { UseQueryResult } from '@tanstack/react-query';

import type { Local } from '../repositories/recordRepository';
import { getTask, listOpenTasks, TASK_TABLES } from '../repositories/taskRepository';
import { useWorkspace } from '../store/contexts';
import { useLocalQuery } from './useLocalQuery';

/** The open tasks that the user may see, earliest due first. */
export function useOpenTasks(): UseQueryResult<Local<'task'>[]> {
  const scope = useWorkspace();
  return useLocalQuery(['openTasks'], TASK_TABLES, () => listOpenTasks(scope));
}

/** Unlike `useRecord`, this includes unsynced progress, and occurrences that it will spawn. */
export function useTask(id: string | null | undefined): UseQueryResult<Local<'task'> | null> {
  const scope = useWorkspace();
  return useLocalQuery(['task', id], TASK_TABLES, async () => (id ? getTask(scope, id) : null));
}
