/** Synced, the pending count, or Offline. It opens the Sync status screen. */
export function SyncBadge() {
  return null;
}
