import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Entry, EntryContent } from '../../api/types';
import { listVisiblePhotos } from '../../domain/entries/attachments';
import { getLocalTimestamp } from '../../domain/entries/occurrence';
import { useMembers } from '../../hooks/useMembers';
import { formatMovement, getEntryTitle } from '../../i18n/entryTexts';
import { formatDayAndTime, formatMoney, formatTime, getFirstName } from '../../i18n/format';
import type { SyncState } from '../../repositories/recordRepository';
import { createStyles, sizes, spacing } from '../../theme';
import { UnreadCommentMarker } from '../comments/UnreadCommentMarker';
import { PhotoThumbnail } from '../media/PhotoThumbnail';
import { SignatureIcon } from '../signatures/SignatureIcon';
import { TagList } from '../tags/TagList';
import { Icon, Pill, Row, Stack, Text, Touchable } from '../ui';
import { SyncStateIcon } from './SyncStateIcon';

const MAX_VISIBLE_TAG_COUNT = 3;
/** A longer amount goes under the title, which it would otherwise crowd out. */
const MAX_SIDE_AMOUNT_LENGTH = 12;

function MoneyText({ money }: { money: NonNullable<EntryContent['money']> }) {
  const isIncome = money.direction === 'income';
  return (
    <Text variant="bodyStrong" color={isIncome ? 'success' : 'text'} isNumeric>
      {(isIncome ? '+' : '') + formatMoney(money)}
    </Text>
  );
}

interface EntryRowProps {
  entry: Entry & { syncState?: SyncState };
  onPress: () => void;
  isSelected?: boolean;
  /** For a list without day headings. */
  showsDay?: boolean;
  /** For a list of several logbooks. */
  logbookName?: string;
  /** Replaces the title's text. */
  title?: ReactNode;
  /** Text under the title. */
  excerpt?: ReactNode;
}

/** One entry in a `ListGroup` or a `GroupedRow`. */
export function EntryRow(props: EntryRowProps) {
  const { entry, onPress, isSelected, showsDay, logbookName, title, excerpt } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSolo, getPerson } = useMembers();
  const { occurred, details, money, progress, tags, attachments } = entry.content;
  const photos = listVisiblePhotos(attachments);
  const [photo] = photos;
  const timestamp = getLocalTimestamp(occurred);
  const captionParts = [
    showsDay ? formatDayAndTime(timestamp) : formatTime(timestamp),
    logbookName ?? (!isSolo && getFirstName(getPerson(entry.author_id).display_name)),
    entry.entry_number !== null && t('entries.shortNumber', { number: entry.entry_number }),
  ];
  const hasSideAmount = !photo && money && formatMoney(money).length <= MAX_SIDE_AMOUNT_LENGTH;
  const hasAmountBadge = money && !hasSideAmount;
  const hasBadges =
    tags.length > 0 || progress || details.kind === 'item_movement' || hasAmountBadge;

  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Stack gap="xxs" fill>
        <Row gap="xs">
          <Text variant="caption" color="muted" isNumeric numberOfLines={1} style={styles.caption}>
            {captionParts.filter(Boolean).join(' · ')}
          </Text>
          <SyncStateIcon state={entry.syncState ?? 'synced'} />
          <SignatureIcon entry={entry} />
          {attachments.some(attachment => attachment.type === 'audio') && (
            <Icon name="mic-outline" size={16} color="muted" label={t('entries.hasAudio')} />
          )}
          {attachments.some(attachment => attachment.type === 'file') && (
            <Icon name="attach-outline" size={16} color="muted" label={t('entries.hasFiles')} />
          )}
          <UnreadCommentMarker targetId={entry.id} />
        </Row>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title ?? getEntryTitle(entry.content)}
        </Text>
        {excerpt ? (
          <Text variant="secondary" color="secondary" numberOfLines={2}>
            {excerpt}
          </Text>
        ) : null}
        {hasBadges ? (
          <Row wrap style={styles.badges}>
            {hasAmountBadge && <MoneyText money={money} />}
            {details.kind === 'item_movement' && (
              <Pill
                tone={details.direction === 'in' ? 'success' : 'warning'}
                label={formatMovement(details)}
              />
            )}
            {progress && <Pill tone="info" icon="trending-up" label={`${progress.percent}%`} />}
            <TagList tags={tags} maxCount={MAX_VISIBLE_TAG_COUNT} />
          </Row>
        ) : null}
      </Stack>
      {photo ? (
        <PhotoThumbnail
          photoId={photo.id}
          hiddenCount={photos.length - 1}
          style={styles.thumbnail}
        />
      ) : (
        hasSideAmount && <MoneyText money={money} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.infoTint },
  caption: { marginRight: spacing.xxs },
  badges: { gap: 6, marginTop: spacing.xs },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail },
}));
