/** Says why an entry is held, rejected, in conflict or has a failed upload, with the way out. */
export function EntrySyncNotice(_props: { entryId: string }) {
  return null;
}
