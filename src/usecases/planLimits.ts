/** Checks the free tier's limits on the device, also offline. The server has the last word. */
import { AppError } from '../domain/errors';
import { FREE_LIMITS, getCurrentPlan } from '../domain/plans';
import { listRecords } from '../repositories/recordRepository';
import type { ChangeContext } from './context';

export async function requireLogbookCapacity({
  database,
  workspace,
}: ChangeContext): Promise<void> {
  const logbooks = await listRecords(database, workspace.id, 'logbook');
  if (getCurrentPlan(workspace) === 'free' && logbooks.length >= FREE_LIMITS.logbook_count) {
    throw new AppError(
      'logbook_limit_reached',
      `The free plan allows ${FREE_LIMITS.logbook_count} logbooks.`,
    );
  }
}
