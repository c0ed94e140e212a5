import { useTranslation } from 'react-i18next';

import { getWeekStart } from '../../domain/tasks/agenda';
import { addDays } from '../../domain/tasks/recurrence';
import { useNow } from '../../hooks/useNow';
import { Chip, DateTimeField, Row, Stack } from '../ui';

interface DueDateFieldProps {
  value: string;
  hint?: string;
  error?: string;
  onChange: (date: string) => void;
}

/** A date picker with the days that are chosen most. */
export function DueDateField(field: DueDateFieldProps) {
  const { t } = useTranslation();
  const today = useNow().date;
  const presets = [
    { label: t('common.today'), date: today },
    { label: t('common.tomorrow'), date: addDays(today, 1) },
    { label: t('tasks.nextWeek'), date: addDays(getWeekStart(today), 7) },
  ];
  return (
    <Stack gap="sm">
      <DateTimeField mode="date" label={t('tasks.form.dueDate')} {...field} />
      <Row wrap>
        {presets.map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === field.value}
            onPress={() => field.onChange(date)}
          />
        ))}
      </Row>
    </Stack>
  );
}
