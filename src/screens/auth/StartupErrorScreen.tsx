import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScrollContent } from '../../components/ui';
import { hasErrorCode } from '../../domain/errors';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../platform/PlatformContext';
import { useSession } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';

/** The stored session or database did not open. Nothing is deleted to get past it. */
export function StartupErrorScreen({ error }: { error: unknown }) {
  const { t } = useTranslation();
  const session = useSession();
  const { documents, deviceName } = usePlatform();
  const retry = useAction(() => session.restoreSession());
  const shareDetails = useAction(async () => {
    if ((await documents.shareText(`Jornada · ${deviceName}\n${String(error)}`)) === 'copied') {
      showToast({ message: t('auth.startup.copied') });
    }
  });

  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title={t('auth.startup.title')}
          message={
            hasErrorCode(error, 'device_storage_full')
              ? t('auth.startup.storageFull')
              : t('auth.startup.message')
          }
        >
          <Button label={t('common.retry')} isBusy={retry.isBusy} onPress={retry.run} />
          <Button variant="link" label={t('auth.startup.sendDetails')} onPress={shareDetails.run} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
