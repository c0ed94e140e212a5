import { useTranslation } from 'react-i18next';

import { toContent } from '../../../domain/entries/form';
import {
  getSignedQuantity,
  getStockKey,
  sumQuantities,
  type Movement,
} from '../../../domain/entries/stock';
import { useStockBalances } from '../../../hooks/useEntries';
import { formatQuantity } from '../../../i18n/entryTexts';
import { Card, Notice, Row, SegmentedControl, Stack, TextField } from '../../ui';
import { SuggestionChips } from './SuggestionChips';
import { useEntryForm } from './useEntryForm';

/** Says what a new movement does to the item's balance. */
function BalancePreview({ logbookId, movement }: { logbookId: string; movement: Movement }) {
  const { t } = useTranslation();
  const [stock] = useStockBalances(logbookId, getStockKey(movement)).data ?? [];
  if (!stock) {
    return null;
  }
  const balance = formatQuantity(stock.balance, movement.unit);
  if (movement.quantity === '') {
    return <Notice icon="cube-outline" message={t('entries.editor.inStock', { balance })} />;
  }
  const newBalance = sumQuantities([stock.balance, getSignedQuantity(movement)]);
  return (
    <Notice
      tone={newBalance.startsWith('-') ? 'warning' : 'info'}
      icon="cube-outline"
      message={t('entries.editor.stockAfter', {
        balance,
        newBalance: formatQuantity(newBalance, movement.unit),
      })}
    />
  );
}

export function MovementFields({ logbookId, isNew }: { logbookId: string; isNew: boolean }) {
  const { t } = useTranslation();
  const { values, changeValues, getTextProps, getDecimalProps } = useEntryForm();
  const { details } = toContent(values);
  return (
    <Card>
      <SegmentedControl
        label={t('entries.fields.movement')}
        value={values.movement_direction}
        onChange={direction => changeValues({ movement_direction: direction })}
        options={[
          { value: 'in', label: t('entries.fields.in') },
          { value: 'out', label: t('entries.fields.out') },
        ]}
      />
      <TextField {...getTextProps('item_name')} />
      <SuggestionChips field="item_name" />
      <Row align="flex-start">
        <Stack fill>
          <TextField {...getDecimalProps('quantity')} />
        </Stack>
        <Stack fill>
          <TextField {...getTextProps('unit')} autoCapitalize="none" />
        </Stack>
      </Row>
      {values.item_name !== '' && <SuggestionChips field="unit" />}
      <TextField {...getTextProps('sku')} autoCapitalize="characters" autoCorrect={false} />
      {isNew && details.kind === 'item_movement' && (
        <BalancePreview logbookId={logbookId} movement={details} />
      )}
    </Card>
  );
}
