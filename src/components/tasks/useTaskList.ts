import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { DUE_GROUPS, groupOpenTasks, type DueGroup, type Now } from '../../domain/tasks/agenda';
import { useOpenTasks } from '../../hooks/useTasks';
import type { Local } from '../../repositories/recordRepository';
import {
  listClosedTasks,
  matchesTaskFilter,
  TASK_TABLES,
  type TaskFilter,
} from '../../repositories/taskRepository';
import { useWorkspace } from '../../store/contexts';

const PAGE_SIZE = 50;

export const TASK_LIST_NAMES = ['open', 'done', 'cancelled'] as const;
export type TaskListName = (typeof TASK_LIST_NAMES)[number];

export interface TaskSection {
  /** Null for a list of closed tasks, which has no headings. */
  group: DueGroup | null;
  data: Local<'task'>[];
}

export interface TaskListState {
  /** Undefined while loading. No section is empty. */
  sections: TaskSection[] | undefined;
  error: Error | null;
  refetch(): void;
  loadMore(): void;
}

/** Open tasks load whole, and closed ones, which pile up for ever, by pages. */
export function useTaskList(listName: TaskListName, filter: TaskFilter, now: Now): TaskListState {
  const scope = useWorkspace();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const openQuery = useOpenTasks();
  const closedQuery = useQuery({
    queryKey: [scope.workspace.id, 'closedTasks', listName, filter, limit],
    queryFn: () => (listName === 'open' ? [] : listClosedTasks(scope, listName, filter, limit)),
    meta: { tables: TASK_TABLES },
    placeholderData: limit > PAGE_SIZE ? keepPreviousData : undefined,
  });
  const { data: tasks, error, refetch } = listName === 'open' ? openQuery : closedQuery;

  const sections = useMemo(() => {
    if (tasks === undefined) {
      return undefined;
    }
    const groups = groupOpenTasks(
      tasks.filter(task => matchesTaskFilter(task, filter)),
      now,
    );
    const allSections: TaskSection[] =
      listName === 'open'
        ? DUE_GROUPS.map(group => ({ group, data: groups[group] }))
        : [{ group: null, data: tasks }];
    return allSections.filter(section => section.data.length > 0);
  }, [tasks, listName, filter, now]);

  function loadMore() {
    if ((closedQuery.data?.length ?? 0) >= limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return { sections, error, refetch, loadMore };
}
