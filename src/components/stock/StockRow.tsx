import { useTranslation } from 'react-i18next';

import { formatQuantity } from '../../i18n/entryTexts';
import { formatDay } from '../../i18n/format';
import type { StockBalance } from '../../repositories/stockRepository';
import { IconTile, ListRow, Stack, Text } from '../ui';

export function StockRow({ stock, onPress }: { stock: StockBalance; onPress: () => void }) {
  const { t } = useTranslation();
  const { item_name, sku, unit } = stock.latestMovement;
  const isNegative = stock.balance.startsWith('-');
  return (
    <ListRow
      leading={
        <IconTile name={isNegative ? 'warning' : 'cube'} tone={isNegative ? 'danger' : 'info'} />
      }
      title={item_name}
      subtitle={[sku, formatDay(stock.latestTimestamp)].filter(Boolean).join(' · ')}
      trailing={
        <Stack gap="none" align="flex-end" style={{ maxWidth: '45%' }}>
          <Text variant="header" color={isNegative ? 'danger' : 'text'} align="right" isNumeric>
            {formatQuantity(stock.balance, unit)}
          </Text>
          {isNegative && (
            <Text variant="badge" color="danger">
              {t('stock.belowZero')}
            </Text>
          )}
        </Stack>
      }
      onPress={onPress}
    />
  );
}
