import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UsageMeter } from '../../components/billing/UsageMeter';
import {
  Button,
  ErrorState,
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  SkeletonList,
  Text,
} from '../../components/ui';
import { getCurrentPlan } from '../../domain/plans';
import { useAction } from '../../hooks/useAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { formatBytes } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/routes';
import { useWorkspace } from '../../store/contexts';
import { requestConfirmation, showToast } from '../../store/feedbackStore';

function SizeText({ bytes }: { bytes: number }) {
  return (
    <Text variant="secondaryStrong" color="muted" isNumeric style={styles.size}>
      {formatBytes(bytes)}
    </Text>
  );
}

function DeviceStorage({
  totalBytes,
  evictableBytes,
}: {
  totalBytes: number;
  evictableBytes: number;
}) {
  const { t } = useTranslation();
  const { media } = useWorkspace();
  const size = formatBytes(evictableBytes);
  const clearFiles = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.storage.clearTitle'),
      message: t('settings.storage.clearMessage'),
      confirmLabel: t('settings.storage.clear', { size }),
    });
    if (isConfirmed) {
      await media.evictConfirmedFiles();
      showToast({ message: t('settings.storage.cleared', { size }) });
    }
  });
  return (
    <>
      <ListGroup>
        <ListRow title={t('settings.storage.total')} trailing={<SizeText bytes={totalBytes} />} />
        <ListRow
          icon="cloud-done-outline"
          title={t('settings.storage.clearable')}
          subtitle={t('settings.storage.clearableHint')}
          trailing={<SizeText bytes={evictableBytes} />}
        />
        <ListRow
          icon="lock-closed-outline"
          title={t('settings.storage.kept')}
          subtitle={t('settings.storage.keptHint')}
          trailing={<SizeText bytes={totalBytes - evictableBytes} />}
        />
      </ListGroup>
      <Button
        variant="secondary"
        label={
          evictableBytes > 0
            ? t('settings.storage.clear', { size })
            : t('settings.storage.nothingToClear')
        }
        disabled={evictableBytes === 0}
        isBusy={clearFiles.isBusy}
        onPress={clearFiles.run}
      />
    </>
  );
}

export function StorageScreen({ navigation }: ScreenProps<'Storage'>) {
  const { t } = useTranslation();
  const { workspace, media } = useWorkspace();
  const {
    data: usage,
    error,
    refetch,
  } = useLocalQuery(['storageUsage'], ['local_files', 'media', 'uploads'], () =>
    media.getStorageUsage(),
  );
  return (
    <Screen header={<Header title={t('settings.storage.title')} subtitle={workspace.name} />}>
      <ScrollContent>
        <Section title={t('settings.storage.server')}>
          <ListGroup>
            <UsageMeter name="media_bytes" />
            <ListRow
              icon="sparkles-outline"
              title={t('billing.title')}
              value={t(`common.plans.${getCurrentPlan(workspace)}`)}
              onPress={() => navigation.navigate('Plan')}
            />
          </ListGroup>
        </Section>
        <Section title={t('settings.storage.device')}>
          {error && <ErrorState error={error} onRetry={refetch} />}
          {usage ? <DeviceStorage {...usage} /> : !error && <SkeletonList rowCount={2} />}
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ size: { flexShrink: 0 } });
