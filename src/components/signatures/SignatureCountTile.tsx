/** The `StatTile` that opens the To sign queue. */
export function SignatureCountTile() {
  return null;
}
