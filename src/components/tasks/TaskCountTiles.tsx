/** Two `StatTile` siblings for the Logbooks tab: the tasks of today and the overdue ones. */
export function TaskCountTiles() {
  return null;
}
