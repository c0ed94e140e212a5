import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrentPlan } from '../../domain/plans';
import { useAction } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useSyncStatus';
import type { Billing } from '../../platform/billing';
import { useWorkspace } from '../../store/contexts';
import type { Tone } from '../../theme';
import { purchasePro, restorePurchase, type PurchaseOutcome } from '../../usecases/plans';
import { Button, ErrorNotice, Notice, Stack, Text } from '../ui';

const OUTCOME_TONES: Record<PurchaseOutcome, Tone> = {
  purchased: 'success',
  pending: 'info',
  cancelled: 'neutral',
  declined: 'danger',
  nothingToRestore: 'neutral',
};

interface StorePurchaseProps {
  billing: Billing;
  /** False while the trial is the main offer. */
  isMainAction: boolean;
}

export function StorePurchase({ billing, isMainAction }: StorePurchaseProps) {
  const { t } = useTranslation();
  const context = useWorkspace();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const isForSale = getCurrentPlan(context.workspace) !== 'pro';
  const {
    data: storePlan,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['storePlan'],
    queryFn: () => billing.getPlan(),
    enabled: isOnline && isForSale,
  });
  const storeRequest = useAction(
    async (usecase: typeof purchasePro) => {
      setOutcome(null);
      setOutcome(await usecase(context, billing));
    },
    { showsErrorInline: true },
  );

  return (
    <Stack gap="sm">
      {outcome && (
        <Notice tone={OUTCOME_TONES[outcome]} message={t(`billing.outcomes.${outcome}`)} />
      )}
      <ErrorNotice error={storeRequest.error} />
      {isForSale && isError && (
        <Notice
          tone="warning"
          message={t('billing.storeUnavailable')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
      {isForSale && storePlan && (
        <>
          <Button
            variant={isMainAction ? 'primary' : 'secondary'}
            label={t(`billing.subscribe.${storePlan.period}`, { price: storePlan.formattedPrice })}
            disabled={!isOnline}
            isBusy={storeRequest.isBusy}
            onPress={() => storeRequest.run(purchasePro)}
          />
          <Text variant="caption" color="muted" align="center">
            {t('billing.renewalHint')}
          </Text>
        </>
      )}
      <Button
        variant="link"
        size="compact"
        label={t('billing.restore')}
        disabled={!isOnline || storeRequest.isBusy}
        onPress={() => storeRequest.run(restorePurchase)}
      />
    </Stack>
  );
}
