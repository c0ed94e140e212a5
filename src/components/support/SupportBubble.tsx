import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SupportMessage, TrainingDetails } from '../../hooks/useSupport';
import { formatDayAndTime, formatLongDate } from '../../i18n/format';
import { createStyles, radius, spacing } from '../../theme';
import { Icon, Row, Stack, Text, type IconName } from '../ui';

type BubbleColor = 'text' | 'onPrimary';

export function TrainingSummary({
  training,
  color = 'text',
}: {
  training: TrainingDetails;
  color?: BubbleColor;
}) {
  const { t } = useTranslation();
  const timeOfDay = t(`support.training.timesOfDay.${training.time_of_day}`);
  const city = training.time_zone.split('/').at(-1)?.replaceAll('_', ' ');
  const lines: [IconName, string][] = [
    ['school-outline', t(`support.training.topics.${training.topic}`)],
    ['calendar-outline', formatLongDate(training.preferred_date)],
    ['time-outline', t('support.training.timeInZone', { timeOfDay, city })],
    ['call-outline', training.phone],
  ];
  return (
    <Stack gap="sm">
      <Text variant="bodyStrong" color={color}>
        {t('support.training.request')}
      </Text>
      {lines
        .filter(([, text]) => text !== '')
        .map(([icon, text]) => (
          <Row key={icon}>
            <Icon name={icon} size={16} color={color} />
            <Text selectable variant="secondary" color={color}>
              {text}
            </Text>
          </Row>
        ))}
    </Stack>
  );
}

interface SupportBubbleProps {
  message: SupportMessage;
  /** True for a message from the reader's side of the conversation. */
  isOutgoing: boolean;
}

export function SupportBubble({ message, isOutgoing }: SupportBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isOutgoing ? 'onPrimary' : 'text';
  const caption = [
    message.is_reply && t('support.staffName', { name: message.author_name }),
    formatDayAndTime(message.created_at),
    isOutgoing && message.is_read && t('support.seen'),
  ];
  return (
    <Stack gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}>
        {message.training && <TrainingSummary training={message.training} color={color} />}
        {message.text !== '' && (
          <Text selectable color={color}>
            {message.text}
          </Text>
        )}
      </View>
      <Text variant="caption" color="muted">
        {caption.filter(Boolean).join(' · ')}
      </Text>
    </Stack>
  );
}

const useStyles = createStyles(colors => ({
  bubble: {
    maxWidth: '85%',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.lg,
  },
  outgoing: { backgroundColor: colors.primary, borderBottomRightRadius: spacing.xs },
  incoming: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomLeftRadius: spacing.xs,
  },
}));
