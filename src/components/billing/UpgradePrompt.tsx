import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useSyncStatus';
import { useWorkspace } from '../../store/contexts';
import { useUpgradePromptStore, type LimitCode } from '../../store/upgradePromptStore';
import { Button, ErrorNotice, Notice, OfflineNotice, Section, Sheet, Stack } from '../ui';
import { ProBenefits } from './ProBenefits';
import { useTrial } from './useTrial';

function closePrompt(): void {
  useUpgradePromptStore.setState({ limitCode: null });
}

function UpgradeSheet({ limitCode }: { limitCode: LimitCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useWorkspace().can('manage_plan');
  const isOnline = useIsOnline();
  const trial = useTrial(closePrompt);
  const offersTrial = trial.isAvailable && isOnline;

  function openPlan() {
    closePrompt();
    navigation.navigate('Plan');
  }

  return (
    <Sheet
      title={t(`billing.prompt.${limitCode}`)}
      subtitle={t(`errors.${limitCode}`)}
      onClose={closePrompt}
    >
      {limitCode === 'storage_limit_reached' && (
        <Notice message={t('billing.prompt.storageHint')} />
      )}
      <Section title={t('billing.benefits.title')}>
        <ProBenefits />
      </Section>
      {!isOwner && <Notice tone="neutral" message={t('billing.ownerOnly')} />}
      {isOwner && !isOnline && <OfflineNotice message={t('billing.offline')} />}
      <ErrorNotice error={trial.error} />
      <Stack gap="sm">
        {offersTrial && (
          <Button label={t('billing.startTrial')} isBusy={trial.isBusy} onPress={trial.run} />
        )}
        {isOwner && (
          <Button
            variant={offersTrial ? 'secondary' : 'primary'}
            label={offersTrial ? t('billing.prompt.seePlans') : t('billing.prompt.upgrade')}
            onPress={openPlan}
          />
        )}
        <Button variant="link" label={t('billing.prompt.notNow')} onPress={closePrompt} />
      </Stack>
    </Sheet>
  );
}

/** The sheet that `showUpgradePrompt` opens. It does not outlive its workspace. */
export function UpgradePrompt() {
  const limitCode = useUpgradePromptStore(state => state.limitCode);
  useEffect(() => closePrompt, []);
  return limitCode && <UpgradeSheet limitCode={limitCode} />;
}
