export const ACCOUNT_SCHEMA = [
  'CREATE TABLE workspaces (id TEXT PRIMARY KEY, data TEXT NOT NULL)',
  'CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
];
