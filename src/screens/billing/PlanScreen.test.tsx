import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone } from '../../../test/support/phone';
import { ErrorResponse, renderApp } from '../../../test/support/renderApp';

const FREE_PLAN = { plan: 'free' };

async function purchaseWithResult(result, routes = {}) {
  const phone = await createPhone({ workspace: FREE_PLAN, isOnline: true, routes });
  phone.platform.billing = {
    getPlan: async () => ({ formattedPrice: '€12.99', period: 'month' }),
    purchase: async () => result,
  };
  await renderApp({ phone, path: '/plan' });
  fireEvent.press(await screen.findByRole('button', { name: 'Get PRO for €12.99 a month' }));
}

it('says how to get PRO, and offers no purchase, in a build without a store', async () => {
  await renderApp({ workspace: FREE_PLAN, isOnline: true, path: '/plan' });
  expect(await screen.findByRole('button', { name: 'Ask support for PRO' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Get PRO|Restore/ })).toBeNull();
});

it('disables the trial offline', async () => {
  await renderApp({ workspace: FREE_PLAN, path: '/plan' });
  expect(await screen.findByRole('button', { name: 'Try PRO free for 14 days' })).toBeDisabled();
});

it('shows the free plan once the trial has ended, also offline', async () => {
  await renderApp({
    workspace: { plan: 'pro_trial', trial_ends_at: '2020-01-01T00:00:00.000Z' },
    path: '/plan',
  });
  expect(await screen.findByText('Your trial has ended')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try PRO free for 14 days' })).toBeNull();
});

it('sends an admin to the owner', async () => {
  await renderApp({ role: 'admin', workspace: FREE_PLAN, path: '/plan' });
  expect(
    await screen.findByText('Only the workspace’s owner can change the plan.'),
  ).toBeOnTheScreen();
});

it.each([
  ['pending', /waiting for the payment/],
  ['declined', /declined the payment/],
  ['cancelled', /nothing was charged/],
])('explains a %s purchase', async (status, expectedText) => {
  await purchaseWithResult({ status });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('stays on the free plan when the server refuses the receipt', async () => {
  await purchaseWithResult(
    { status: 'purchased', receipt: 'forged' },
    { 'POST /workspaces/{id}/purchases': new ErrorResponse(403, 'purchase_not_verified') },
  );
  expect(await screen.findByText(/didn’t confirm that purchase/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Free plan' })).toBeOnTheScreen();
});
