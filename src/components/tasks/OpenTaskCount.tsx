/** The number of tasks that are due, beside Tasks in the sidebar. */
export function OpenTaskCount() {
  return null;
}
