/** Tells the user about each reply from support. */
export function SupportNotifier() {
  return null;
}
