import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Member, Task } from '../api/types';
import { hasPermission } from '../domain/permissions';
import { groupOpenTasks } from '../domain/tasks/agenda';
import type { Local } from '../repositories/recordRepository';
import { getTask, listOpenTasks, TASK_TABLES } from '../repositories/taskRepository';
import { useWorkspace } from '../store/contexts';
import { useLocalQuery } from './useLocalQuery';
import { useMembers } from './useMembers';
import { useNow } from './useNow';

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

/** Counts the open tasks that the user may see. */
export function useDueCounts(): { overdueCount: number; todayCount: number } {
  const { data: tasks = [] } = useOpenTasks();
  const groups = groupOpenTasks(tasks, useNow());
  return { overdueCount: groups.overdue.length, todayCount: groups.today.length };
}

/** Returns the members who can take a task in each of `logbookIds`. */
export function useAssignableMembers(logbookIds: string[]): Member[] {
  return useMembers().members.filter(
    member =>
      hasPermission(member.role, 'work_on_tasks') &&
      logbookIds.every(logbookId => member.logbook_ids?.includes(logbookId) ?? true),
  );
}

/**
 * The task as a form found it. It stays when a sync changes or removes the task, so that the
 * user's input does too. Undefined while loading, and null for a task that is not here.
 */
export function useTaskSnapshot(id: string | undefined): Task | null | undefined {
  const { data: task, isFetching } = useTask(id);
  const [snapshot, setSnapshot] = useState<Task>();
  if (task && !isFetching && !snapshot) {
    setSnapshot(task);
  }
  return snapshot ?? (task === null ? null : undefined);
}
