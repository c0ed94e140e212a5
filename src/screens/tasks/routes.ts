import type { RouteTable } from '../../navigation/RouteTable';

export type TasksParams = {
  TaskDetail: { taskId: string };
  TaskForm: { taskId?: string; logbookId?: string };
};

export const tasksRoutes = {} as RouteTable<TasksParams>;
