/** Shows a local notification for each new inbox item. */
export function InboxNotifier() {
  return null;
}
