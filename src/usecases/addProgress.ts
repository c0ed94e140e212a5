import type { Attachment, Task } from '../api/types';
import { createEmptyContent } from '../domain/entries/content';
import { createOccurrence } from '../domain/entries/occurrence';
import type { ChangeContext } from './context';
import { createEntry } from './entries';
import { requireTaskAccess } from './tasks';

export interface ProgressReport {
  percent: number;
  note?: string;
  photos?: Attachment[];
  /** Defaults to now. */
  occurredAt?: Date;
}

/** Saves an entry that is linked to `task`, and returns its ID. The task's status follows from it. */
export async function addProgress(
  context: ChangeContext,
  task: Task,
  { percent, note = '', photos = [], occurredAt = new Date() }: ProgressReport,
): Promise<string> {
  requireTaskAccess(context, task);
  return createEntry(context, task.logbook_id, {
    ...createEmptyContent(),
    occurred: createOccurrence(occurredAt),
    title: task.title,
    text: note.trim(),
    progress: { task_id: task.id, percent },
    attachments: photos,
  });
}
