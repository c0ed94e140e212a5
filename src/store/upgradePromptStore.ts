import { create } from 'zustand';

import { AppError } from '../domain/errors';

const LIMIT_CODES = [
  'logbook_limit_reached',
  'member_limit_reached',
  'storage_limit_reached',
] as const;

export type LimitCode = (typeof LIMIT_CODES)[number];

export const useUpgradePromptStore = create<{ limitCode: LimitCode | null }>(() => ({
  limitCode: null,
}));

export function showUpgradePrompt(limitCode: LimitCode): void {
  useUpgradePromptStore.setState({ limitCode });
}

/** Opens the prompt if `error` is a plan limit, and returns whether it was one. */
export function showUpgradePromptFor(error: unknown): boolean {
  const limitCode = LIMIT_CODES.find(code => error instanceof AppError && error.code === code);
  if (limitCode) {
    showUpgradePrompt(limitCode);
  }
  return limitCode !== undefined;
}
