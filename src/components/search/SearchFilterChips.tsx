/** The filter chips that the entry list does not have. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryKind } from '../../api/types';
import type { EntryFilter } from '../../domain/entries/filter';
import { useRecord } from '../../hooks/useLocalQuery';
import { ResponsibleFilterChip, TagFilterChip } from '../entries/FilterChips';
import { Chip, OptionSheet } from '../ui';
import { AmountRangeSheet, describeAmountRange } from './AmountRangeSheet';
import { LogbookSheet } from './LogbookSheet';
import { SupplierSheet } from './SupplierSheet';

const KINDS: EntryKind[] = ['general', 'item_movement', 'person'];

interface FilterProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

interface SheetChipProps {
  name: string;
  /** The chosen value in the user's words. It replaces `name`. */
  value: string | undefined;
  renderSheet: (onClose: () => void) => ReactNode;
}

function SheetChip({ name, value, renderSheet }: SheetChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip hasMenu label={value ?? name} isSelected={!!value} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

export function LogbookFilterChip({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const { data: logbook } = useRecord('logbook', filter.logbook_id);
  return (
    <SheetChip
      name={t('search.filters.logbook')}
      value={logbook?.name}
      renderSheet={onClose => (
        <LogbookSheet
          logbookId={filter.logbook_id}
          onChange={logbook_id => onChange({ ...filter, logbook_id })}
          onClose={onClose}
        />
      )}
    />
  );
}

function KindFilterChip({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const options = KINDS.map(kind => ({ value: kind, label: t(`entries.kinds.${kind}`) }));
  return (
    <SheetChip
      name={t('search.filters.kind')}
      value={filter.kind && t(`entries.kinds.${filter.kind}`)}
      renderSheet={onClose => (
        <OptionSheet
          title={t('entries.fields.kind')}
          options={[{ value: null, label: t('search.filters.anyKind') }, ...options]}
          selectedValues={[filter.kind ?? null]}
          onSelect={kind => onChange({ ...filter, kind: kind ?? undefined })}
          onClose={onClose}
        />
      )}
    />
  );
}

function SignatureFilterChip({ filter, onChange }: FilterProps) {
  const { t } = useTranslation();
  const choices = { signedOrNot: undefined, signed: true, unsigned: false };
  const names = Object.keys(choices) as (keyof typeof choices)[];
  const selectedName = names.find(name => choices[name] === filter.is_signed) ?? 'signedOrNot';
  return (
    <SheetChip
      name={t('search.filters.signature')}
      value={filter.is_signed === undefined ? undefined : t(`search.filters.${selectedName}`)}
      renderSheet={onClose => (
        <OptionSheet
          title={t('search.filters.signature')}
          options={names.map(name => ({ value: name, label: t(`search.filters.${name}`) }))}
          selectedValues={[selectedName]}
          onSelect={name => onChange({ ...filter, is_signed: choices[name] })}
          onClose={onClose}
        />
      )}
    />
  );
}

/** Every filter but the logbook and the dates, which the report builder shows as rows. */
export function DetailFilterChips(props: FilterProps) {
  const { filter, onChange } = props;
  const { t } = useTranslation();
  return (
    <>
      <TagFilterChip {...props} />
      <KindFilterChip {...props} />
      <ResponsibleFilterChip {...props} />
      <SheetChip
        name={t('entries.fields.amount')}
        value={describeAmountRange(filter)}
        renderSheet={onClose => (
          <AmountRangeSheet
            range={filter}
            onChange={range => onChange({ ...filter, ...range })}
            onClose={onClose}
          />
        )}
      />
      <SheetChip
        name={t('entries.fields.supplier')}
        value={filter.supplier}
        renderSheet={onClose => (
          <SupplierSheet
            supplier={filter.supplier}
            onChange={supplier => onChange({ ...filter, supplier })}
            onClose={onClose}
          />
        )}
      />
      <SignatureFilterChip {...props} />
    </>
  );
}
