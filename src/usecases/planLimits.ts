/** Checks the free tier's limits on the device, also offline. The server has the last word. */
import type { Workspace } from '../api/types';
import { AppError } from '../domain/errors';
import { listRecords } from '../repositories/recordRepository';
import type { ChangeContext } from './context';

export const FREE_LOGBOOK_LIMIT = 3;

/** Returns the plan at this moment: a trial can end while the device is offline. */
export function getCurrentPlan({ plan, trial_ends_at }: Workspace): Workspace['plan'] {
  const hasTrialEnded = trial_ends_at !== null && Date.parse(trial_ends_at) <= Date.now();
  return plan === 'pro_trial' && hasTrialEnded ? 'free' : plan;
}

export async function requireLogbookCapacity({
  database,
  workspace,
}: ChangeContext): Promise<void> {
  const logbooks = await listRecords(database, workspace.id, 'logbook');
  if (getCurrentPlan(workspace) === 'free' && logbooks.length >= FREE_LOGBOOK_LIMIT) {
    throw new AppError(
      'logbook_limit_reached',
      `The free plan allows ${FREE_LOGBOOK_LIMIT} logbooks.`,
    );
  }
}
