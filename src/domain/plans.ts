/** The plans. `server/src/jornada/billing/plans.py` holds the same limits, and enforces them. */
import type { Workspace } from '../api/types';
import { MEGABYTE } from './limits';

export const FREE_LIMITS: Workspace['usage'] = {
  logbook_count: 3,
  member_count: 1,
  media_bytes: 2048 * MEGABYTE,
};
export const TRIAL_DAY_COUNT = 14;

const DAY_MS = 24 * 60 * 60 * 1000;

type PlanState = Pick<Workspace, 'plan' | 'trial_ends_at' | 'pro_ends_at'>;

/** Returns the plan at `nowMs`: a trial or a subscription can end while the device is offline. */
export function getCurrentPlan(
  { plan, trial_ends_at, pro_ends_at }: PlanState,
  nowMs = Date.now(),
): Workspace['plan'] {
  if (plan === 'pro' && (pro_ends_at === null || Date.parse(pro_ends_at) > nowMs)) {
    return 'pro';
  }
  const isTrialRunning = trial_ends_at !== null && Date.parse(trial_ends_at) > nowMs;
  return plan !== 'free' && isTrialRunning ? 'pro_trial' : 'free';
}

/** Counts a started day as a day, within the trial's length whatever the device's clock says. */
export function countTrialDaysLeft({ trial_ends_at }: PlanState, nowMs = Date.now()): number {
  const remainingMs = trial_ends_at === null ? 0 : Date.parse(trial_ends_at) - nowMs;
  return Math.min(Math.max(Math.ceil(remainingMs / DAY_MS), 0), TRIAL_DAY_COUNT);
}
