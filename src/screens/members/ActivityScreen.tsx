import { useLinkTo } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '../../components/activity/ActionRow';
import { DayList } from '../../components/activity/DayList';
import { MemberSheet } from '../../components/entries/MemberSheet';
import { getLogbookIconName } from '../../components/logbooks/LogbookIcon';
import { OfflineStrip } from '../../components/sync/OfflineStrip';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ErrorState,
  Header,
  OptionSheet,
  Screen,
  SkeletonList,
} from '../../components/ui';
import { useFeed } from '../../hooks/useFeed';
import { useRecordMap } from '../../hooks/useLocalQuery';
import { useMembers } from '../../hooks/useMembers';
import { describeFeedItem } from '../../i18n/activityTexts';
import type { FeedFilter, FeedItem } from '../../repositories/feedRepository';
import { useWorkspace } from '../../store/contexts';
import { spacing } from '../../theme';

const EMPTY_FILTER: FeedFilter = { actorId: null, logbookId: null };

interface FeedFilterChipsProps {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
}

function FeedFilterChips({ filter, onChange }: FeedFilterChipsProps) {
  const { t } = useTranslation();
  const { isSolo, getPerson } = useMembers();
  const logbooksById = useRecordMap('logbook');
  const [openSheet, setOpenSheet] = useState<'person' | 'logbook' | null>(null);
  const logbookOptions = [...logbooksById.values()]
    .sort((first, second) => first.name.localeCompare(second.name))
    .map(logbook => ({
      value: logbook.id,
      label: logbook.name,
      icon: getLogbookIconName(logbook),
    }));

  return (
    <View style={styles.filters}>
      <ChipRow>
        {!isSolo && (
          <Chip
            hasMenu
            label={filter.actorId ? getPerson(filter.actorId).display_name : t('activity.person')}
            isSelected={filter.actorId !== null}
            onPress={() => setOpenSheet('person')}
          />
        )}
        <Chip
          hasMenu
          label={logbooksById.get(filter.logbookId ?? '')?.name ?? t('activity.logbook')}
          isSelected={filter.logbookId !== null}
          onPress={() => setOpenSheet('logbook')}
        />
      </ChipRow>
      {openSheet === 'person' && (
        <MemberSheet
          title={t('activity.person')}
          emptyLabel={t('activity.everyone')}
          userId={filter.actorId}
          onChange={actorId => onChange({ ...filter, actorId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'logbook' && (
        <OptionSheet<string | null>
          title={t('activity.logbook')}
          options={[
            { value: null, label: t('members.allLogbooks'), icon: 'library-outline' },
            ...logbookOptions,
          ]}
          selectedValues={[filter.logbookId]}
          onSelect={logbookId => onChange({ ...filter, logbookId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

export function ActivityScreen() {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const linkTo = useLinkTo();
  const { getPerson } = useMembers();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const feed = useFeed(filter);

  function renderRow(item: FeedItem) {
    const description = describeFeedItem(item, id => getPerson(id).display_name);
    const { path } = description;
    return (
      <ActionRow
        actor={getPerson(item.actorId)}
        description={description}
        at={item.at}
        logbookId={item.logbookId}
        onPress={path ? () => linkTo(path) : undefined}
      />
    );
  }

  function renderFallback() {
    if (feed.error) {
      return <ErrorState error={feed.error} onRetry={feed.refetch} />;
    }
    if (!feed.data) {
      return <SkeletonList />;
    }
    return filter.actorId || filter.logbookId ? (
      <EmptyState
        icon="funnel-outline"
        title={t('common.noMatches')}
        message={t('activity.noMatches')}
      >
        <Button
          variant="secondary"
          label={t('activity.clearFilters')}
          onPress={() => setFilter(EMPTY_FILTER)}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="pulse-outline"
        title={t('activity.empty.title')}
        message={t('activity.empty.message')}
      />
    );
  }

  return (
    <Screen header={<Header title={t('activity.title')} subtitle={workspace.name} />}>
      <OfflineStrip />
      <DayList
        items={feed.data ?? []}
        getTime={item => item.at}
        renderRow={renderRow}
        header={<FeedFilterChips filter={filter} onChange={setFilter} />}
        fallback={renderFallback()}
        onEndReached={() => feed.hasNextPage && feed.fetchNextPage({ cancelRefetch: false })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { marginTop: -spacing.xs, marginBottom: spacing.md } });
