/**
 * Returns the DDL of a synced table. `data` is the visible record as JSON: the server copy with the
 * pending changes replayed on top. `columns` repeat the parts of it that queries need.
 */
export function createRecordTable(name: string, columns: string[] = []): string {
  const definitions = [
    'id TEXT NOT NULL',
    'workspace_id TEXT NOT NULL',
    'changed_at INTEGER NOT NULL',
    'sync_state TEXT NOT NULL',
    ...columns,
    'data TEXT NOT NULL',
  ];
  return `CREATE TABLE ${name} (${definitions.join(', ')}, PRIMARY KEY (id, workspace_id))`;
}
