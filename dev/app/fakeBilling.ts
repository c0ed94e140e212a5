/** A stand-in for an app store. `FakeStoreSheet` lets the developer choose each purchase's outcome. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as createUuid } from 'uuid';
import { create } from 'zustand';

import { AppError } from '../../src/domain/errors';
import type { Billing } from '../../src/platform/billing';

const RECEIPT_KEY = 'fakeStoreReceipt';
// `jornada_dev/billing.py` accepts the receipts with this prefix.
const VALID_RECEIPT_PREFIX = 'test-store:';

export type FakeOutcome =
  'approved' | 'pending' | 'declined' | 'forged' | 'unreachable' | 'cancelled';

export const useFakeStore = create<{ resolveOutcome: ((outcome: FakeOutcome) => void) | null }>(
  () => ({ resolveOutcome: null }),
);

async function requestOutcome(): Promise<FakeOutcome> {
  const outcome = await new Promise<FakeOutcome>(resolveOutcome =>
    useFakeStore.setState({ resolveOutcome }),
  );
  useFakeStore.setState({ resolveOutcome: null });
  return outcome;
}

async function issueReceipt(): Promise<string> {
  const receipt = VALID_RECEIPT_PREFIX + createUuid();
  await AsyncStorage.setItem(RECEIPT_KEY, receipt);
  return receipt;
}

export function createFakeBilling(): Billing {
  return {
    getPlan: async () => ({ formattedPrice: '€12.99', period: 'month' }),
    async purchase() {
      const outcome = await requestOutcome();
      switch (outcome) {
        case 'approved':
          return { status: 'purchased', receipt: await issueReceipt() };
        case 'pending':
          await issueReceipt();
          return { status: 'pending' };
        case 'forged':
          return { status: 'purchased', receipt: 'forged' };
        case 'unreachable':
          throw new AppError('network_unreachable', 'The test store is unreachable.');
        default:
          return { status: outcome };
      }
    },
    restore: () => AsyncStorage.getItem(RECEIPT_KEY),
  };
}
