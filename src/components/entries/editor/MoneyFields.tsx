import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toDecimalInput } from '../../../domain/entries/decimals';
import { Row, SegmentedControl, SelectField, Stack, TextField } from '../../ui';
import { CurrencySheet } from '../../workspaces/CurrencySheet';
import { FactRow } from '../FactRow';
import { SuggestionChips } from './SuggestionChips';
import { useEntryForm } from './useEntryForm';

/** A row that unfolds into the amount and the supplier. It is open whenever either has a value. */
export function MoneyFields() {
  const { t } = useTranslation();
  const { values, changeValues, getTextProps, getDecimalProps } = useEntryForm();
  const [startsOpen] = useState(values.amount !== '' || values.supplier !== '');
  const [isOpen, setIsOpen] = useState(startsOpen);
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  if (!isOpen) {
    return (
      <FactRow
        icon="cash-outline"
        label={t('entries.editor.moneyAndSupplier')}
        actionLabel={t('common.add')}
        onPress={() => setIsOpen(true)}
      />
    );
  }
  return (
    <Stack style={styles.fields}>
      <SegmentedControl
        label={t('entries.fields.direction')}
        value={values.amount_direction}
        onChange={direction => changeValues({ amount_direction: direction })}
        options={[
          { value: 'cost', label: t('entries.fields.cost') },
          { value: 'income', label: t('entries.fields.income') },
        ]}
      />
      <Row align="flex-start">
        <Stack fill>
          <TextField
            {...getDecimalProps('amount')}
            autoFocus={!startsOpen}
            placeholder={toDecimalInput('0.00', values.decimal_separator)}
          />
        </Stack>
        <Stack style={styles.currency}>
          <SelectField
            label={t('entries.fields.currency')}
            value={values.currency}
            onPress={() => setIsChoosingCurrency(true)}
          />
        </Stack>
      </Row>
      <TextField {...getTextProps('supplier')} autoCapitalize="words" />
      <SuggestionChips field="supplier" />
      {isChoosingCurrency && (
        <CurrencySheet
          currency={values.currency}
          onSelect={currency => changeValues({ currency })}
          onClose={() => setIsChoosingCurrency(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ fields: { padding: 14 }, currency: { minWidth: 104 } });
