import { useMutation } from '@tanstack/react-query';

import { describeError } from '../i18n/describeError';
import { showToast } from '../store/feedbackStore';
import { showUpgradePromptFor } from '../store/upgradePromptStore';

interface Action<Input> {
  run(input: Input): void;
  isBusy: boolean;
  error: Error | null;
}

/**
 * Runs a user action with a busy state. A plan limit opens the upgrade prompt. Any other failure
 * is shown in a toast or, with `showsErrorInline`, left to the caller's `ErrorNotice`.
 */
export function useAction<Input = void>(
  action: (input: Input) => Promise<unknown>,
  { showsErrorInline = false } = {},
): Action<Input> {
  const mutation = useMutation({
    mutationFn: (input: Input) => action(input),
    onError: error => {
      if (!showUpgradePromptFor(error) && !showsErrorInline) {
        showToast({ message: describeError(error) });
      }
    },
  });
  return { run: mutation.mutate, isBusy: mutation.isPending, error: mutation.error };
}
