import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { AttentionSection } from '../../components/sync/AttentionSection';
import { PendingRow } from '../../components/sync/PendingRow';
import { SyncSummaryCard } from '../../components/sync/SyncSummaryCard';
import {
  Button,
  ChoiceRow,
  ErrorState,
  Header,
  ListGroup,
  Screen,
  ScrollContent,
  Section,
  Text,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { usePullToSync } from '../../hooks/useSyncStatus';
import { useSyncOverview, useUnsyncedWork } from '../../hooks/useUnsyncedWork';
import { listPendingRecords } from '../../repositories/unsyncedWorkRepository';
import { useWorkspace } from '../../store/contexts';
import { useSettingsStore } from '../../store/settingsStore';

const MAX_PENDING_ROW_COUNT = 20;

function PendingSection({ pendingCount }: { pendingCount: number }) {
  const { t } = useTranslation();
  const { data: records = [] } = useUnsyncedWork(['pending'], (database, userId) =>
    listPendingRecords(database, userId, MAX_PENDING_ROW_COUNT),
  );
  return (
    <Section title={t('sync.pending.title')}>
      <ListGroup>
        {records.map(record => (
          <PendingRow key={record.entityId} unsynced={record} />
        ))}
      </ListGroup>
      {pendingCount > MAX_PENDING_ROW_COUNT && (
        <Text variant="caption" color="muted" align="center">
          {t('sync.pending.more', { count: pendingCount - MAX_PENDING_ROW_COUNT })}
        </Text>
      )}
    </Section>
  );
}

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { data: overview, error, refetch } = useSyncOverview();
  const uploadsOnWifiOnly = useSettingsStore(settings => settings.uploadsOnWifiOnly);
  const syncNow = useAction(() => sync.syncNow());
  const pullToSync = usePullToSync();

  function toggleWifiOnly() {
    useSettingsStore.setState({ uploadsOnWifiOnly: !uploadsOnWifiOnly });
    void sync.syncNow();
  }

  return (
    <Screen
      header={<Header title={t('sync.title')} />}
      footer={
        <Button
          fill
          variant="secondary"
          icon="sync-outline"
          label={t('sync.syncNow')}
          isBusy={syncNow.isBusy}
          onPress={syncNow.run}
        />
      }
    >
      <ScrollContent refreshControl={<RefreshControl {...pullToSync} />}>
        {error && <ErrorState error={error} onRetry={refetch} />}
        {overview && (
          <>
            <SyncSummaryCard overview={overview} />
            {overview.attentionCount > 0 && <AttentionSection overview={overview} />}
            {overview.pendingCount > 0 && <PendingSection pendingCount={overview.pendingCount} />}
            <ListGroup>
              <ChoiceRow
                control="switch"
                icon="wifi"
                title={t('sync.wifiOnly.title')}
                subtitle={t('sync.wifiOnly.message')}
                isChecked={uploadsOnWifiOnly}
                onPress={toggleWifiOnly}
              />
            </ListGroup>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
