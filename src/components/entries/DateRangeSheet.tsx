import { t as translate } from 'i18next';
import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryFilter } from '../../domain/entries/filter';
import { formatDate } from '../../i18n/format';
import { Button, Chip, DateTimeField, FieldError, Row, Sheet, Stack } from '../ui';

export type DateRange = Pick<EntryFilter, 'date_from' | 'date_to'>;

function listPresets() {
  const yesterday = moment().subtract(1, 'day');
  const lastMonth = moment().subtract(1, 'month');
  const presets = [
    ['today', moment(), moment()],
    ['yesterday', yesterday, yesterday],
    ['lastSevenDays', moment().subtract(6, 'days'), moment()],
    ['thisMonth', moment().startOf('month'), moment().endOf('month')],
    ['lastMonth', lastMonth.clone().startOf('month'), lastMonth.clone().endOf('month')],
    ['thisYear', moment().startOf('year'), moment().endOf('year')],
  ] as const;
  return presets.map(([name, from, to]) => ({
    label: translate(`entries.filters.presets.${name}`),
    range: { date_from: from.format('YYYY-MM-DD'), date_to: to.format('YYYY-MM-DD') },
  }));
}

function isSameRange(first: DateRange, second: DateRange): boolean {
  return first.date_from === second.date_from && first.date_to === second.date_to;
}

/** Returns the range in the user's words, or undefined if it has neither end. */
export function describeDateRange(range: DateRange): string | undefined {
  const { date_from: from, date_to: to } = range;
  if (from && to) {
    const preset = listPresets().find(candidate => isSameRange(candidate.range, range));
    return (
      preset?.label ?? (from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`)
    );
  }
  if (from) {
    return translate('entries.filters.since', { date: formatDate(from) });
  }
  return to ? translate('entries.filters.until', { date: formatDate(to) }) : undefined;
}

interface DateRangeSheetProps {
  range: DateRange;
  /** Always sets both keys, so the result can be spread over a filter. */
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, onChange, onClose }: DateRangeSheetProps) {
  const { t } = useTranslation();
  const [from, setFrom] = useState(range.date_from);
  const [to, setTo] = useState(range.date_to);
  const isReversed = !!from && !!to && from > to;

  function applyRange(newRange: DateRange) {
    onChange(newRange);
    onClose();
  }

  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        label={t('entries.filters.anyDate')}
        onPress={() => applyRange({ date_from: undefined, date_to: undefined })}
      />
      <Button
        fill
        label={t('entries.filters.apply')}
        disabled={isReversed}
        onPress={() => applyRange({ date_from: from, date_to: to })}
      />
    </>
  );

  return (
    <Sheet title={t('entries.filters.dates')} onClose={onClose} footer={footer}>
      <Row wrap>
        {listPresets().map(preset => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={isSameRange(preset.range, { date_from: from, date_to: to })}
            onPress={() => applyRange(preset.range)}
          />
        ))}
      </Row>
      <Row align="flex-start">
        <Stack fill>
          <DateTimeField
            mode="date"
            label={t('entries.filters.from')}
            value={from ?? null}
            onChange={setFrom}
          />
        </Stack>
        <Stack fill>
          <DateTimeField
            mode="date"
            label={t('entries.filters.to')}
            value={to ?? null}
            onChange={setTo}
          />
        </Stack>
      </Row>
      {isReversed && <FieldError message={t('entries.filters.reversedDates')} />}
    </Sheet>
  );
}
