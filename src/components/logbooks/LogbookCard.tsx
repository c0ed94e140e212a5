import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Logbook } from '../../api/types';
import { listVisiblePhotos } from '../../domain/entries/attachments';
import { useEntryCount, useRecentEntries } from '../../hooks/useEntries';
import { useMembers } from '../../hooks/useMembers';
import { useNow } from '../../hooks/useNow';
import { getEntryTitle } from '../../i18n/entryTexts';
import { formatTimeAgo } from '../../i18n/format';
import type { LogbookStatistics } from '../../repositories/logbookRepository';
import type { Local } from '../../repositories/recordRepository';
import { SyncStateIcon } from '../entries/SyncStateIcon';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { AvatarStack, Card, Icon, Row, Stack, Text } from '../ui';
import { LogbookIcon } from './LogbookIcon';

const PHOTO_COUNT = 4;
const TITLE_COUNT = 3;

/** The latest photos or titles, who wrote lately, and today's entry count. */
function RecentActivity({ logbook }: { logbook: Logbook }) {
  const { t } = useTranslation();
  const { isSolo, getPerson } = useMembers();
  const entries = useRecentEntries(logbook.id);
  const today = useNow().date;
  const todayCount = useEntryCount({ logbook_id: logbook.id, date_from: today, date_to: today });
  const photos = entries.flatMap(entry => listVisiblePhotos(entry.content.attachments));
  const authors = [...new Set(entries.map(entry => entry.author_id))].map(getPerson);
  return (
    <>
      <Stack gap="xxs" style={styles.preview}>
        {photos.length > 0 ? (
          <Row style={styles.photos}>
            {Array.from({ length: PHOTO_COUNT }, (_, index) => {
              const photo = photos[index];
              return photo ? (
                <PhotoThumbnail key={photo.id} photoId={photo.id} style={styles.photo} />
              ) : (
                <View key={index} style={styles.photo} />
              );
            })}
          </Row>
        ) : (
          entries.slice(0, TITLE_COUNT).map(entry => (
            <Text key={entry.id} variant="secondary" color="secondary" numberOfLines={1}>
              {getEntryTitle(entry.content)}
            </Text>
          ))
        )}
      </Stack>
      <Row justify="space-between">
        {!isSolo && authors.length > 0 && <AvatarStack people={authors} />}
        <Text variant="caption" color="muted">
          {todayCount
            ? t('logbooks.todayCount', { count: todayCount })
            : t('logbooks.nothingToday')}
        </Text>
      </Row>
    </>
  );
}

interface LogbookCardProps {
  logbook: Local<'logbook'>;
  /** Undefined for a logbook without entries. */
  statistics: LogbookStatistics | undefined;
  showsRecentActivity?: boolean;
}

export function LogbookCard({ logbook, statistics, showsRecentActivity }: LogbookCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Keeps the time since the last activity current.
  useNow();
  return (
    <Card
      onPress={() => navigation.navigate('EntryList', { logbookId: logbook.id })}
      style={styles.card}
    >
      <Row gap="md">
        <LogbookIcon logbook={logbook} size={44} />
        <Stack gap="xxs" fill>
          <Text variant="header" numberOfLines={2}>
            {logbook.name}
          </Text>
          <Text variant="caption" color="muted">
            {statistics
              ? `${t('common.entryCount', { count: statistics.entryCount })} · ${formatTimeAgo(statistics.lastActivityAt)}`
              : t('entries.list.noEntries')}
          </Text>
        </Stack>
        {logbook.syncState !== 'synced' && <SyncStateIcon state={logbook.syncState} />}
        <Icon name="chevron-forward" size={18} color="muted" />
      </Row>
      {showsRecentActivity && statistics && <RecentActivity logbook={logbook} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  preview: { flexGrow: 1 },
  photos: { gap: 6 },
  photo: { flex: 1, aspectRatio: 1.2 },
});
