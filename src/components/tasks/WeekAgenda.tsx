import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { countDayItems, isOverdue } from '../../domain/tasks/agenda';
import { getIsoWeekday } from '../../domain/tasks/recurrence';
import { formatCount, formatLongDate } from '../../i18n/format';
import { formatWeekday } from '../../i18n/taskTexts';
import { createStyles, radius, spacing } from '../../theme';
import { Button, Card, IconButton, Row, Stack, Text, Touchable, useContentStyle } from '../ui';
import { AgendaItemRow } from './AgendaItemRow';
import { OverdueButton, WeekPerson, type WeekLayoutProps, type WeekRow } from './WeekPerson';

const MAX_CARD_ITEM_COUNT = 5;

interface DayTabProps {
  date: string;
  itemCount: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayTab({ date, itemCount, isToday, isSelected, onPress }: DayTabProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const idleColor = isToday ? 'link' : 'text';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${formatLongDate(date)}, ${t('tasks.taskCount', { count: itemCount })}`}
      onPress={() => onPress()}
      style={[styles.dayTab, isToday && styles.todayTab, isSelected && styles.selectedTab]}
    >
      <Text variant="badge" color={isSelected ? 'onPrimary' : 'muted'} maxFontSizeMultiplier={1.2}>
        {formatWeekday(getIsoWeekday(date))}
      </Text>
      <Text
        variant="header"
        color={isSelected ? 'onPrimary' : idleColor}
        maxFontSizeMultiplier={1.2}
      >
        {moment(date).date()}
      </Text>
    </Touchable>
  );
}

/** The number of tasks on each day, in the columns of the day tabs. */
function LoadStrip({ row, now, dayIndex }: Pick<PersonCardProps, 'row' | 'now' | 'dayIndex'>) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {row.days.map((items, index) => {
        const hasOverdue = items.some(
          ({ task, isProjected }) => !isProjected && isOverdue(task, now),
        );
        const busyColor = hasOverdue ? 'danger' : 'link';
        return (
          <View
            key={index}
            style={[
              styles.load,
              items.length > 0 && (hasOverdue ? styles.overdueLoad : styles.busyLoad),
              index === dayIndex && styles.selectedLoad,
            ]}
          >
            <Text
              variant="badge"
              color={items.length > 0 ? busyColor : 'muted'}
              isNumeric
              maxFontSizeMultiplier={1.2}
            >
              {items.length > 0 ? formatCount(items.length) : '–'}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

interface PersonCardProps extends WeekLayoutProps {
  row: WeekRow;
  dayIndex: number;
}

function PersonCard({
  row,
  dayIndex,
  dates,
  now,
  onOpenTask,
  onAddTask,
  onShowItems,
}: PersonCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const date = dates[dayIndex] ?? now.date;
  const items = row.days[dayIndex] ?? [];
  const hiddenCount = items.length - MAX_CARD_ITEM_COUNT;
  const { name } = row.assignee;
  const day = formatLongDate(date);
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <WeekPerson row={row} />
        <OverdueButton row={row} onShowItems={onShowItems} />
        <IconButton
          icon="add"
          color="link"
          label={t('tasks.week.addFor', { name, day })}
          onPress={() => onAddTask(row, date)}
        />
      </Row>
      <LoadStrip row={row} now={now} dayIndex={dayIndex} />
      {items.length > 0 && (
        <Stack gap="xs">
          {items.slice(0, MAX_CARD_ITEM_COUNT).map(item => (
            <AgendaItemRow
              key={item.task.id}
              item={item}
              now={now}
              onPress={() => onOpenTask(item.task.id)}
            />
          ))}
          {hiddenCount > 0 && (
            <Button
              variant="link"
              size="compact"
              label={t('tasks.week.more', { hiddenCount })}
              onPress={() => onShowItems(`${name} · ${day}`, items)}
            />
          )}
        </Stack>
      )}
    </Card>
  );
}

/** One day's work for each person, under their load for the whole week. */
export function WeekAgenda(props: WeekLayoutProps) {
  const { rows, dates, now } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const [dayIndex, setDayIndex] = useState(getIsoWeekday(now.date) - 1);
  const itemCount = countDayItems(rows, dayIndex);
  const hasWork = (row: WeekRow) => countDayItems([row], dayIndex) + row.overdueTasks.length > 0;
  return (
    <>
      <Row role="tablist" gap="xs" style={styles.dayTabs}>
        {dates.map((date, index) => (
          <DayTab
            key={date}
            date={date}
            itemCount={countDayItems(rows, index)}
            isToday={date === now.date}
            isSelected={index === dayIndex}
            onPress={() => setDayIndex(index)}
          />
        ))}
      </Row>
      <FlatList
        data={[...rows.filter(hasWork), ...rows.filter(row => !hasWork(row))]}
        keyExtractor={row => String(row.assigneeId)}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={[useContentStyle(), styles.content]}
        ListHeaderComponent={
          <Text role="heading" aria-level={2} variant="sectionLabel" color="muted">
            {formatLongDate(dates[dayIndex])} ·{' '}
            {itemCount > 0 ? t('tasks.taskCount', { count: itemCount }) : t('tasks.week.free')}
          </Text>
        }
        renderItem={({ item: row }) => <PersonCard {...props} row={row} dayIndex={dayIndex} />}
      />
    </>
  );
}

const CARD_PADDING = 10;

const useStyles = createStyles(colors => ({
  dayTabs: {
    paddingHorizontal: spacing.lg + CARD_PADDING + 1,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  dayTab: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: radius.md },
  todayTab: { backgroundColor: colors.infoTint },
  selectedTab: { backgroundColor: colors.primary },
  content: { gap: 10 },
  card: { gap: spacing.sm, padding: CARD_PADDING },
  load: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.sm,
  },
  busyLoad: { backgroundColor: colors.infoTint },
  overdueLoad: { backgroundColor: colors.dangerTint },
  selectedLoad: { borderColor: colors.primary },
}));
