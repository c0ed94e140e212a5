/** The bell with its unread count. A solo user does not see it. */
export function InboxButton() {
  return null;
}
