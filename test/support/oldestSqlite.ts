/** The limits of SQLite 3.9 behind Android 7's bridge, which better-sqlite3 does not have. */

const MAX_PARAMETER_COUNT = 999;
const NEWER_SYNTAX = {
  UPSERT: /\bDO (UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'window functions': /\)\s*OVER\b/i,
  'FILTER clauses': /\)\s*FILTER\s*\(/i,
  'row values': /(\bWHERE|\bAND|\bOR|\bON|\bSET|\()\s*\([\w.]+(\s*,\s*[\w.]+)+\)\s*([<>=]|IN\b)/i,
  JSON1: /\bjsonb?(_\w+)?\s*\(|->/i,
  FTS5: /\bfts5\b/i,
  'column changes': /\b(DROP|RENAME) COLUMN\b/i,
  'boolean literals': /\b(TRUE|FALSE)\b/,
  'NULLS FIRST and NULLS LAST': /\bNULLS (FIRST|LAST)\b/i,
  'UPDATE FROM': /^\s*UPDATE\b[^(]*\bFROM\b/i,
  'RIGHT and FULL joins': /\b(RIGHT|FULL)( OUTER)? JOIN\b/i,
  'IS DISTINCT FROM': /\bDISTINCT FROM\b/i,
  'generated columns': /\bGENERATED ALWAYS\b/i,
  'MATERIALIZED hints': /\bMATERIALIZED\b/i,
  'newer functions': /\b(iif|unixepoch|concat|concat_ws|string_agg|floor|ceil|sign|format)\s*\(/i,
};

export function requireOldestSyntax(sql) {
  const code = sql.replace(/'[^']*'/g, "''");
  const feature = Object.keys(NEWER_SYNTAX).find(name => NEWER_SYNTAX[name].test(code));
  if (feature) {
    throw new Error(`SQLite 3.9 on Android 7 lacks ${feature}: ${sql}`);
  }
  if (code.split('?').length - 1 > MAX_PARAMETER_COUNT) {
    throw new Error(`SQLite 3.9 takes at most ${MAX_PARAMETER_COUNT} parameters: ${sql}`);
  }
}

/** Android keeps the parameters' types only if the first word is INSERT, UPDATE or DELETE. */
export function bindLikeAndroid(sql, parameters) {
  return /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql)
    ? parameters
    : parameters.map(value => String(value ?? ''));
}
