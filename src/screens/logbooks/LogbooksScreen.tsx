/** The Logbooks tab. */
export function LogbooksScreen() {
  return null;
}
