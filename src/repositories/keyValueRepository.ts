/** Small JSON values of one user on this device, such as recent searches. They are not synced. */
import type { SqlReader, Transaction } from '../database/Database';

export async function getValue<Value>(reader: SqlReader, key: string): Promise<Value | null> {
  const [row] = await reader.query<{ value: string }>(
    'SELECT value FROM key_values WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Value) : null;
}

export function setValue(transaction: Transaction, key: string, value: unknown): void {
  transaction.replaceRows('key_values', [{ key, value: JSON.stringify(value) }]);
}
