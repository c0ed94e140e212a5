import { useTranslation } from 'react-i18next';

import { getCurrentPlan } from '../../domain/plans';
import { useAction } from '../../hooks/useAction';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { startTrial } from '../../usecases/plans';

export function useTrial(
  onStarted?: () => void,
): ReturnType<typeof useAction<void>> & { isAvailable: boolean } {
  const { t } = useTranslation();
  const context = useWorkspace();
  const { workspace, can } = context;
  const action = useAction(
    async () => {
      await startTrial(context);
      showToast({ message: t('billing.trialStarted') });
      onStarted?.();
    },
    { showsErrorInline: true },
  );
  const isAvailable =
    can('manage_plan') && workspace.trial_ends_at === null && getCurrentPlan(workspace) === 'free';
  return { ...action, isAvailable };
}
