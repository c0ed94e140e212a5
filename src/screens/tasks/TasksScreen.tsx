/** The Tasks tab. */
export function TasksScreen() {
  return null;
}
