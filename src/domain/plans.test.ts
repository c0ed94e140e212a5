import { countTrialDaysLeft, getCurrentPlan } from './plans';

const NOW_MS = Date.parse('2027-01-11T12:00:00.000Z');
const PAST = '2027-01-11T11:00:00.000Z';
const FUTURE = '2027-01-12T13:00:00.000Z';

it.each([
  ['a running trial', { plan: 'pro_trial', trial_ends_at: FUTURE, pro_ends_at: null }, 'pro_trial'],
  [
    'a trial that ended offline',
    { plan: 'pro_trial', trial_ends_at: PAST, pro_ends_at: null },
    'free',
  ],
  ['a subscription without an end', { plan: 'pro', trial_ends_at: PAST, pro_ends_at: null }, 'pro'],
  [
    'a subscription that ended offline',
    { plan: 'pro', trial_ends_at: null, pro_ends_at: PAST },
    'free',
  ],
  [
    'an ended trial on a device with a slow clock',
    { plan: 'free', trial_ends_at: FUTURE, pro_ends_at: null },
    'free',
  ],
])('reads the plan of %s', (_name, workspace, expected) => {
  expect(getCurrentPlan(workspace, NOW_MS)).toBe(expected);
});

it('counts a started day of the trial as a day', () => {
  expect(countTrialDaysLeft({ trial_ends_at: FUTURE }, NOW_MS)).toBe(2);
});
