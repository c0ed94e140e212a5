/** The slate strip under a header while offline, or the progress of the first download. */
export function OfflineStrip() {
  return null;
}
