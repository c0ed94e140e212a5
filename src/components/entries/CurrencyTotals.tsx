import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatAmount } from '../../i18n/format';
import type { CurrencyTotal } from '../../repositories/entryRepository';
import { spacing, type ColorName } from '../../theme';
import { ListGroup, Row, Stack, Text } from '../ui';

function Figure({ label, value, color }: { label: string; value: string; color: ColorName }) {
  return (
    <Stack accessible gap="none" style={styles.figure}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="secondaryStrong" color={color} isNumeric>
        {value}
      </Text>
    </Stack>
  );
}

/** Income, cost and net, with one line for each currency. */
export function CurrencyTotals({ totals }: { totals: CurrencyTotal[] }) {
  const { t } = useTranslation();
  if (totals.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {totals.map(({ currency, income, cost, net }) => (
        <Row key={currency} wrap style={styles.row}>
          <Figure
            label={t('entries.list.income')}
            value={formatAmount(income, currency)}
            color="secondary"
          />
          <Figure
            label={t('entries.list.costs')}
            value={formatAmount(cost, currency)}
            color="secondary"
          />
          <Figure
            label={t('entries.list.net')}
            value={formatAmount(net, currency)}
            color={net.startsWith('-') ? 'text' : 'success'}
          />
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: spacing.sm },
  figure: { flexGrow: 1, minWidth: '24%' },
});
