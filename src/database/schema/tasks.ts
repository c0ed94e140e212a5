import { createRecordTable } from './recordTable';

export const TASK_SCHEMA = [createRecordTable('tasks')];
