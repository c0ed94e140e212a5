/** The rules of a task's fields. Each message is a code that the form turns into the user's words. */
import { z } from 'zod';

import { MAX_CHECKLIST_ITEM_COUNT, MAX_COMMENT_LENGTH, MAX_NAME_LENGTH } from '../limits';
import { EARLIEST_TASK_DATE, LATEST_TASK_DATE } from './recurrence';
import type { TaskFields } from './types';

export type TaskIssue =
  | 'titleMissing'
  | 'titleTooLong'
  | 'instructionsTooLong'
  | 'dateOutOfRange'
  | 'startAfterDue'
  | 'weekdaysMissing'
  | 'endBeforeDue'
  | 'stepTooLong'
  | 'tooManySteps';

export type TaskIssues = Partial<
  Record<
    'title' | 'instructions' | 'start_date' | 'due_date' | 'weekdays' | 'end_date' | 'checklist',
    TaskIssue
  >
>;

export function isTaskDate(date: string): boolean {
  return (
    z.iso.date().safeParse(date).success && date >= EARLIEST_TASK_DATE && date <= LATEST_TASK_DATE
  );
}

const dateSchema = z.string().refine(isTaskDate, 'dateOutOfRange');

const taskSchema = z.object({
  title: z.string().trim().min(1, 'titleMissing').max(MAX_NAME_LENGTH, 'titleTooLong'),
  instructions: z.string().max(MAX_COMMENT_LENGTH, 'instructionsTooLong'),
  start_date: dateSchema.nullable(),
  due_date: dateSchema,
  weekdays: z.array(z.number()).min(1, 'weekdaysMissing').nullable(),
  end_date: dateSchema.nullable(),
  checklist: z
    .array(z.object({ text: z.string().max(MAX_NAME_LENGTH, 'stepTooLong') }))
    .max(MAX_CHECKLIST_ITEM_COUNT, 'tooManySteps'),
});

export function validateTask({ schedule, repeat, ...fields }: TaskFields): TaskIssues {
  const issues: TaskIssues = {};
  if (schedule.start_date !== null && schedule.start_date > schedule.due_date) {
    issues.start_date = 'startAfterDue';
  }
  const values = {
    ...fields,
    ...schedule,
    weekdays: repeat?.weekdays ?? null,
    end_date: repeat?.end_date ?? null,
  };
  if (values.end_date !== null && values.end_date < schedule.due_date) {
    issues.end_date = 'endBeforeDue';
  }
  for (const issue of taskSchema.safeParse(values).error?.issues ?? []) {
    issues[issue.path[0] as keyof TaskIssues] = issue.message as TaskIssue;
  }
  return issues;
}

/** Trims the texts and drops the checklist's blank lines. */
export function cleanTaskFields<Fields extends TaskFields>(fields: Fields): Fields {
  return {
    ...fields,
    title: fields.title.trim(),
    instructions: fields.instructions.trim(),
    checklist: fields.checklist
      .map(line => ({ id: line.id, text: line.text.trim() }))
      .filter(line => line.text !== ''),
  };
}
