/** A small icon for a list row whose record has unread comments. */
export function UnreadCommentMarker(_props: { targetId: string }) {
  return null;
}
