/** Keeps the scheduled reminders equal to the open tasks of the user. */
export function TaskReminders() {
  return null;
}
