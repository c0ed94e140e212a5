import type { RouteTable } from '../../navigation/RouteTable';
import { AddProgressScreen } from './AddProgressScreen';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskWeekScreen } from './TaskWeekScreen';

export type TasksParams = {
  TaskDetail: { taskId: string };
  /** `taskId` edits a task. The other parameters prefill a new one. */
  TaskForm:
    | {
        taskId?: string;
        duplicateOfId?: string;
        logbookId?: string;
        assigneeId?: string;
        dueDate?: string;
      }
    | undefined;
  AddProgress: { taskId: string };
  TaskWeek: undefined;
};

export const tasksRoutes: RouteTable<TasksParams> = {
  TaskDetail: { component: TaskDetailScreen, path: 'tasks/:taskId' },
  TaskForm: { component: TaskFormScreen, path: 'tasks/form', isForm: true },
  AddProgress: { component: AddProgressScreen, path: 'tasks/:taskId/progress', isForm: true },
  TaskWeek: { component: TaskWeekScreen, path: 'tasks/week' },
};
