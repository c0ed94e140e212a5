import type { Schemas } from '../../api/types';

export type TaskSchedule = Schemas['TaskSchedule'];
export type TaskRepeat = Schemas['TaskRepeat'];
export type ChecklistLine = Schemas['ChecklistLine'];
export type ChecklistItem = Schemas['ChecklistItem'];
export type ProgressPoint = Schemas['ProgressPoint'];
export type NewTask = Schemas['NewTask'];
/** What an admin can change after creating a task. */
export type TaskFields = Omit<NewTask, 'logbook_id'>;
