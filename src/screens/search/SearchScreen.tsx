/** The Search tab. */
export function SearchScreen() {
  return null;
}
