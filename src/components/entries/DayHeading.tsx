import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { capitalize, formatDate, formatDay } from '../../i18n/format';
import { spacing } from '../../theme';
import { Row, Text } from '../ui';

/** `Today · Mon 11 Jan`, `Friday · 8 Jan` or `2 Jan · Saturday`, with the day's entry count. */
export function DayHeading({ date, entryCount }: { date: string; entryCount?: number }) {
  const { t } = useTranslation();
  // Turns Today into Yesterday at midnight.
  useNow();
  const name = formatDay(date);
  const shortDate = formatDate(date);
  const weekday = capitalize(moment(date).format('dddd'));
  const shortWeekday = capitalize(moment(date).format('ddd').replace('.', ''));
  const details: Record<string, string> = { [shortDate]: weekday, [weekday]: shortDate };
  const detail = details[name] ?? `${shortWeekday} ${shortDate}`;
  return (
    <Row wrap align="baseline" style={styles.heading}>
      <Text role="heading" aria-level={2} variant="bodyStrong">
        {name}
      </Text>
      <Text variant="caption" color="muted">
        {entryCount ? `${detail} · ${t('common.entryCount', { count: entryCount })}` : detail}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm, paddingHorizontal: spacing.xxs },
});
