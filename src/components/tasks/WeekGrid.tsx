import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { countDayItems } from '../../domain/tasks/agenda';
import { formatLongDate } from '../../i18n/format';
import { formatShortDay } from '../../i18n/taskTexts';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { Icon, Stack, Text, Touchable } from '../ui';
import { AgendaItemRow } from './AgendaItemRow';
import { OverdueButton, WeekPerson, type WeekLayoutProps, type WeekRow } from './WeekPerson';

const MAX_CELL_ITEM_COUNT = 3;

interface DayCellProps extends WeekLayoutProps {
  row: WeekRow;
  date: string;
}

function DayCell({ row, date, dates, now, onOpenTask, onAddTask, onShowItems }: DayCellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const items = row.days[dates.indexOf(date)] ?? [];
  const hiddenCount = items.length - MAX_CELL_ITEM_COUNT;
  const { name } = row.assignee;
  const day = formatLongDate(date);
  return (
    <View style={[styles.cell, date === now.date && styles.todayCell]}>
      {items.slice(0, MAX_CELL_ITEM_COUNT).map(item => (
        <AgendaItemRow
          key={item.task.id}
          isCompact
          item={item}
          now={now}
          onPress={() => onOpenTask(item.task.id)}
        />
      ))}
      <View style={styles.cellActions}>
        {hiddenCount > 0 && (
          <Touchable
            onPress={() => onShowItems(`${name} · ${day}`, items)}
            style={styles.cellButton}
          >
            <Text variant="badge" color="link">
              {t('tasks.week.more', { hiddenCount })}
            </Text>
          </Touchable>
        )}
        <Touchable
          aria-label={t('tasks.week.addFor', { name, day })}
          onPress={() => onAddTask(row, date)}
          style={styles.cellButton}
        >
          <Icon name="add" size={16} color="strongBorder" />
        </Touchable>
      </View>
    </View>
  );
}

/** People by days, for the wide layout. */
export function WeekGrid(props: WeekLayoutProps) {
  const { rows, dates, now, onShowItems } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const header = (
    <View style={styles.row}>
      <View style={styles.personCell}>
        <Text variant="sectionLabel" color="muted">
          {t('tasks.week.person')}
        </Text>
      </View>
      {dates.map((date, index) => (
        <Stack
          key={date}
          gap="none"
          style={[styles.cell, styles.headerCell, date === now.date && styles.todayHeader]}
        >
          <Text variant="secondaryStrong" color={date === now.date ? 'link' : 'text'}>
            {formatShortDay(date)}
          </Text>
          <Text variant="caption" color="muted">
            {t('tasks.taskCount', { count: countDayItems(rows, index) })}
          </Text>
        </Stack>
      ))}
    </View>
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={row => String(row.assigneeId)}
      ListHeaderComponent={header}
      stickyHeaderIndices={[0]}
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={3}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          <View style={styles.personCell}>
            <View>
              <WeekPerson row={row} />
            </View>
            <OverdueButton row={row} onShowItems={onShowItems} />
          </View>
          {dates.map(date => (
            <DayCell key={date} {...props} row={row} date={date} />
          ))}
        </View>
      )}
    />
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  personCell: { width: '17%', minWidth: 150, padding: spacing.md },
  cell: {
    flex: 1,
    minWidth: 0,
    gap: spacing.xs,
    padding: spacing.xs,
    borderLeftColor: colors.border,
    borderLeftWidth: 1,
  },
  headerCell: { gap: 0, alignItems: 'center', paddingVertical: spacing.sm },
  todayHeader: { backgroundColor: colors.infoTint },
  todayCell: { backgroundColor: colors.background },
  cellActions: { flexGrow: 1, flexDirection: 'row' },
  cellButton: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
}));
