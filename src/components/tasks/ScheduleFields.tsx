import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { addDays, getDueAt, getIsoWeekday } from '../../domain/tasks/recurrence';
import type { TaskFields, TaskRepeat } from '../../domain/tasks/types';
import type { TaskIssues } from '../../domain/tasks/validation';
import { useNow } from '../../hooks/useNow';
import { formatForeignZone, formatRepeat, formatWeekday, ISO_WEEKDAYS } from '../../i18n/taskTexts';
import { spacing } from '../../theme';
import { Button, DateTimeField, Field, IconButton, Row, SegmentedControl, Stack } from '../ui';
import { DueDateField } from './DueDateField';
import { ToggleButton } from './ToggleButton';

const DEFAULT_DUE_TIME = '17:00';
const DEFAULT_SERIES_DAY_COUNT = 28;

type Timing = Pick<TaskFields, 'schedule' | 'repeat'>;

interface TimingProps {
  values: Timing;
  errors: Partial<Record<keyof TaskIssues, string>>;
  onChange: (values: Partial<Timing>) => void;
}

interface OptionalFieldProps {
  mode: 'date' | 'time';
  label: string;
  addLabel: string;
  value: string | null;
  defaultValue: string;
  hint?: string;
  error?: string;
  onChange: (value: string | null) => void;
}

/** A button until the field has a value. */
function OptionalDateTimeField({ addLabel, defaultValue, ...field }: OptionalFieldProps) {
  const { t } = useTranslation();
  if (field.value === null) {
    return (
      <Button
        variant="link"
        size="compact"
        icon="add"
        label={addLabel}
        onPress={() => field.onChange(defaultValue)}
        style={styles.addButton}
      />
    );
  }
  return (
    <Row align="flex-start" gap="xs" style={styles.optionalField}>
      <Stack fill>
        <DateTimeField {...field} />
      </Stack>
      <View style={styles.removeButton}>
        <IconButton
          icon="close"
          color="muted"
          label={t('tasks.form.removeField', { name: field.label })}
          onPress={() => field.onChange(null)}
        />
      </View>
    </Row>
  );
}

export function ScheduleFields({ values: { schedule, repeat }, errors, onChange }: TimingProps) {
  const { t } = useTranslation();
  const today = useNow().date;

  function setDueDate(due_date: string) {
    onChange({
      schedule: { ...schedule, due_date },
      repeat:
        repeat?.frequency === 'weekly'
          ? { ...repeat, weekdays: [getIsoWeekday(due_date)] }
          : repeat,
    });
  }

  return (
    <Stack gap="sm">
      <DueDateField
        value={schedule.due_date}
        hint={formatForeignZone(schedule, getDueAt(schedule))}
        error={errors.due_date}
        onChange={setDueDate}
      />
      <Row wrap style={styles.optionalFields}>
        <OptionalDateTimeField
          mode="time"
          label={t('tasks.form.dueTime')}
          addLabel={t('tasks.form.addDueTime')}
          value={schedule.due_time}
          defaultValue={DEFAULT_DUE_TIME}
          onChange={due_time => onChange({ schedule: { ...schedule, due_time } })}
        />
        <OptionalDateTimeField
          mode="date"
          label={t('tasks.form.startDate')}
          addLabel={t('tasks.form.addStartDate')}
          value={schedule.start_date}
          defaultValue={today < schedule.due_date ? today : schedule.due_date}
          hint={t('tasks.form.startDateHint')}
          error={errors.start_date}
          onChange={start_date => onChange({ schedule: { ...schedule, start_date } })}
        />
      </Row>
    </Stack>
  );
}

export function RepeatFields({ values: { schedule, repeat }, errors, onChange }: TimingProps) {
  const { t } = useTranslation();

  function setFrequency(frequency: TaskRepeat['frequency'] | 'none') {
    const weekdays = frequency === 'weekly' ? [getIsoWeekday(schedule.due_date)] : ISO_WEEKDAYS;
    onChange({
      repeat:
        frequency === 'none' ? null : { frequency, weekdays, end_date: repeat?.end_date ?? null },
    });
  }

  function toggleWeekday(dailyRepeat: TaskRepeat, toggledWeekday: number) {
    const weekdays = ISO_WEEKDAYS.filter(
      weekday => dailyRepeat.weekdays.includes(weekday) !== (weekday === toggledWeekday),
    );
    onChange({ repeat: { ...dailyRepeat, weekdays } });
  }

  return (
    <Stack gap="sm">
      <Field
        label={t('tasks.repeat.label')}
        hint={
          repeat?.weekdays.length
            ? t('tasks.repeat.hint', { summary: formatRepeat(repeat) })
            : undefined
        }
        error={errors.weekdays}
      >
        <SegmentedControl
          label={t('tasks.repeat.label')}
          options={(['none', 'daily', 'weekly'] as const).map(value => ({
            value,
            label: t(`tasks.repeat.${value}`),
          }))}
          value={repeat?.frequency ?? 'none'}
          onChange={setFrequency}
        />
        {repeat?.frequency === 'daily' && (
          <Row gap="xs" role="group" aria-label={t('tasks.form.weekdays')}>
            {ISO_WEEKDAYS.map(weekday => (
              <ToggleButton
                key={weekday}
                role="checkbox"
                label={formatWeekday(weekday)}
                accessibilityLabel={formatWeekday(weekday, 'dddd')}
                isChecked={repeat.weekdays.includes(weekday)}
                onPress={() => toggleWeekday(repeat, weekday)}
              />
            ))}
          </Row>
        )}
      </Field>
      {repeat && (
        <OptionalDateTimeField
          mode="date"
          label={t('tasks.form.endDate')}
          addLabel={t('tasks.form.addEndDate')}
          value={repeat.end_date}
          defaultValue={addDays(schedule.due_date, DEFAULT_SERIES_DAY_COUNT)}
          error={errors.end_date}
          onChange={end_date => onChange({ repeat: { ...repeat, end_date } })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
  optionalFields: { rowGap: 0 },
  optionalField: { width: '100%', marginTop: spacing.sm },
  removeButton: { marginTop: spacing.xl + spacing.xs },
});
