import { useFormik } from 'formik';
import { t as translate } from 'i18next';
import { useTranslation } from 'react-i18next';

import { parseAmount, toDecimalInput } from '../../domain/entries/decimals';
import type { EntryFilter } from '../../domain/entries/filter';
import { formatDecimal, getDecimalSeparator } from '../../i18n/format';
import { Button, Row, Sheet, Stack, TextField } from '../ui';

type AmountRange = Pick<EntryFilter, 'amount_min' | 'amount_max'>;
type AmountInputs = Required<AmountRange>;

const FIELDS = [
  { name: 'amount_min', labelKey: 'search.filters.minimum' },
  { name: 'amount_max', labelKey: 'search.filters.maximum' },
] as const;

/** Returns the range in the user's words, or undefined if it has neither end. */
export function describeAmountRange({ amount_min, amount_max }: AmountRange): string | undefined {
  const [minimum, maximum] = [amount_min, amount_max].map(
    amount => amount && formatDecimal(amount.replace('.00', '')),
  );
  if (minimum && maximum) {
    return `${minimum} – ${maximum}`;
  }
  if (minimum) {
    return translate('search.filters.atLeast', { amount: minimum });
  }
  return maximum && translate('search.filters.atMost', { amount: maximum });
}

function parseRange(inputs: AmountInputs): AmountRange {
  return {
    amount_min: parseAmount(inputs.amount_min, getDecimalSeparator()) ?? undefined,
    amount_max: parseAmount(inputs.amount_max, getDecimalSeparator()) ?? undefined,
  };
}

function validateInputs(inputs: AmountInputs): Partial<AmountInputs> {
  const range = parseRange(inputs);
  const errors: Partial<AmountInputs> = {};
  for (const { name } of FIELDS) {
    if (inputs[name].trim() !== '' && range[name] === undefined) {
      errors[name] = translate('entries.problems.amountInvalid');
    }
  }
  if (Number(range.amount_min) > Number(range.amount_max)) {
    errors.amount_max = translate('search.filters.reversedAmounts');
  }
  return errors;
}

interface AmountRangeSheetProps {
  range: AmountRange;
  /** Always sets both keys, so the result can be spread over a filter. */
  onChange: (range: AmountRange) => void;
  onClose: () => void;
}

export function AmountRangeSheet({ range, onChange, onClose }: AmountRangeSheetProps) {
  const { t } = useTranslation();

  function applyInputs(inputs: AmountInputs) {
    onChange(parseRange(inputs));
    onClose();
  }

  const form = useFormik({
    initialValues: {
      amount_min: toDecimalInput(range.amount_min ?? '', getDecimalSeparator()),
      amount_max: toDecimalInput(range.amount_max ?? '', getDecimalSeparator()),
    },
    validate: validateInputs,
    onSubmit: applyInputs,
  });
  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        label={t('common.clear')}
        onPress={() => applyInputs({ amount_min: '', amount_max: '' })}
      />
      <Button fill label={t('entries.filters.apply')} onPress={form.submitForm} />
    </>
  );
  return (
    <Sheet
      title={t('entries.fields.amount')}
      subtitle={t('search.filters.amountHint')}
      footer={footer}
      onClose={onClose}
    >
      <Row align="flex-start">
        {FIELDS.map(({ name, labelKey }) => (
          <Stack key={name} fill>
            <TextField
              label={t(labelKey)}
              inputMode="decimal"
              value={form.values[name]}
              error={form.submitCount > 0 ? form.errors[name] : undefined}
              onChangeText={form.handleChange(name)}
              onSubmitEditing={() => void form.submitForm()}
            />
          </Stack>
        ))}
      </Row>
    </Sheet>
  );
}
