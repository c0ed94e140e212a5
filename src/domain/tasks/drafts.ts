/** The values that the form of a new task starts with. */
import type { Task } from '../../api/types';
import { getTaskFields } from './changes';
import { addDays, getIsoWeekday, moveSchedule } from './recurrence';
import type { NewTask } from './types';

interface BlankTaskOptions {
  logbookId: string;
  assigneeId: string | null;
  dueDate: string;
  timeZone: string;
}

export function createBlankTask({
  logbookId,
  assigneeId,
  dueDate,
  timeZone,
}: BlankTaskOptions): NewTask {
  return {
    logbook_id: logbookId,
    title: '',
    instructions: '',
    assignee_id: assigneeId,
    schedule: { start_date: null, due_date: dueDate, due_time: null, time_zone: timeZone },
    repeat: null,
    checklist: [],
  };
}

/** The copy of a past task is due on the first day from `today` that its series allows. */
export function duplicateTask(task: Task, today: string): NewTask {
  const { schedule, repeat } = task;
  let dueDate = schedule.due_date < today ? today : schedule.due_date;
  while (repeat && !repeat.weekdays.includes(getIsoWeekday(dueDate))) {
    dueDate = addDays(dueDate, 1);
  }
  const hasSeriesEnded = dueDate > (repeat?.end_date ?? dueDate);
  return {
    ...getTaskFields(task),
    logbook_id: task.logbook_id,
    schedule: moveSchedule(schedule, dueDate),
    repeat: repeat && hasSeriesEnded ? { ...repeat, end_date: null } : repeat,
  };
}
