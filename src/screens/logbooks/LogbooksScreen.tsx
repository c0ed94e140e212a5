import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { DraftList } from '../../components/entries/DraftList';
import { LogbookCard } from '../../components/logbooks/LogbookCard';
import { TabHeader } from '../../components/shell/TabHeader';
import { SignatureCountTile } from '../../components/signatures/SignatureCountTile';
import { TaskCountTiles } from '../../components/tasks/TaskCountTiles';
import {
  Button,
  EmptyState,
  ErrorState,
  FloatingButton,
  ListGroup,
  ListRow,
  Row,
  Screen,
  ScrollContent,
  Section,
  SkeletonList,
  Stack,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useLogbookStatistics } from '../../hooks/useEntries';
import { useRecords } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { usePullToSync, useSyncStatus } from '../../hooks/useSyncStatus';
import type { LogbookStatistics } from '../../repositories/logbookRepository';
import type { Local } from '../../repositories/recordRepository';
import { useWorkspace } from '../../store/contexts';
import { spacing, useIsWide } from '../../theme';
import { requireLogbookCapacity } from '../../usecases/planLimits';

const MAX_WIDE_PREVIEW_COUNT = 12;

interface LogbookGridProps {
  logbooks: Local<'logbook'>[];
  statistics: Record<string, LogbookStatistics>;
  /** How many of the most recently active logbooks show what happened in them. */
  previewCount: number;
}

function LogbookGrid({ logbooks, statistics, previewCount }: LogbookGridProps) {
  const isWide = useIsWide();
  const getActivityTime = (logbook: Local<'logbook'>) =>
    statistics[logbook.id]?.lastActivityAt ?? logbook.created_at;
  const sortedLogbooks = [...logbooks].sort((first, second) =>
    getActivityTime(second).localeCompare(getActivityTime(first)),
  );
  return (
    <View style={styles.grid}>
      {sortedLogbooks.map((logbook, index) => (
        <View key={logbook.id} style={[styles.cell, isWide && styles.wideCell]}>
          <LogbookCard
            logbook={logbook}
            statistics={statistics[logbook.id]}
            showsRecentActivity={index < previewCount}
          />
        </View>
      ))}
    </View>
  );
}

function Overview({ logbooks, statistics }: Omit<LogbookGridProps, 'previewCount'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();
  const { isSolo } = useMembers();
  const isWide = useIsWide();
  const archivedLogbooks = logbooks.filter(logbook => logbook.archived);
  return (
    <Stack>
      {can('work_on_tasks') && (
        <Row align="stretch">
          <TaskCountTiles />
          <SignatureCountTile />
        </Row>
      )}
      <DraftList />
      <LogbookGrid
        logbooks={logbooks.filter(logbook => !logbook.archived)}
        statistics={statistics}
        previewCount={isWide ? MAX_WIDE_PREVIEW_COUNT : 1}
      />
      {!isSolo && (
        <ListGroup>
          <ListRow
            icon="pulse-outline"
            title={t('logbooks.activity')}
            subtitle={t('logbooks.activityHint')}
            onPress={() => navigation.navigate('Activity')}
          />
        </ListGroup>
      )}
      {archivedLogbooks.length > 0 && (
        <Section title={t('logbooks.archivedSection')}>
          <LogbookGrid logbooks={archivedLogbooks} statistics={statistics} previewCount={0} />
        </Section>
      )}
    </Stack>
  );
}

/** The Logbooks tab. */
export function LogbooksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWorkspace();
  const isWide = useIsWide();
  const pullToSync = usePullToSync();
  const logbooksQuery = useRecords('logbook');
  const statisticsQuery = useLogbookStatistics();
  const isDownloading = useSyncStatus(
    status => status.firstDownload?.workspaceId === context.workspace.id,
  );
  const logbooks = logbooksQuery.data;
  const canCreate = context.can('manage_logbooks');
  const showsCreateButton = canCreate && !!logbooks?.length;

  const creation = useAction(async () => {
    await requireLogbookCapacity(context);
    navigation.navigate('LogbookForm');
  });

  function renderContent() {
    const failedQuery = [logbooksQuery, statisticsQuery].find(query => query.error);
    if (failedQuery) {
      return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
    }
    if (!logbooks || !statisticsQuery.data || (logbooks.length === 0 && isDownloading)) {
      return <SkeletonList />;
    }
    if (logbooks.length > 0) {
      return <Overview logbooks={logbooks} statistics={statisticsQuery.data} />;
    }
    const emptyState = canCreate ? 'empty' : 'emptyReadOnly';
    return (
      <>
        <DraftList />
        <EmptyState
          title={t(`logbooks.${emptyState}.title`)}
          message={t(`logbooks.${emptyState}.message`)}
        >
          {canCreate && <Button icon="add" label={t('logbooks.new')} onPress={creation.run} />}
        </EmptyState>
      </>
    );
  }

  const wideActions = showsCreateButton && (
    <Button size="compact" icon="add" label={t('logbooks.new')} onPress={creation.run} />
  );
  return (
    <Screen header={<TabHeader title={t('common.tabs.logbooks')} wideActions={wideActions} />}>
      <ScrollContent
        hasFloatingButton
        isFullWidth={isWide}
        refreshControl={<RefreshControl {...pullToSync} />}
      >
        {renderContent()}
      </ScrollContent>
      {showsCreateButton && !isWide && (
        <FloatingButton
          isAboveTabBar
          showsLabel
          icon="add"
          label={t('logbooks.new')}
          onPress={creation.run}
        />
      )}
    </Screen>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '100%', padding: CELL_PADDING },
  wideCell: { width: '50%' },
});
