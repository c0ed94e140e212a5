import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { GroupedRow } from '../../components/entries/GroupedRow';
import { UnloadedScreen } from '../../components/entries/UnloadedScreen';
import { LedgerRow } from '../../components/stock/LedgerRow';
import {
  Card,
  ErrorState,
  Header,
  Notice,
  Screen,
  Stack,
  Text,
  UnavailableScreen,
  useContentStyle,
} from '../../components/ui';
import { listRunningBalances, type Movement } from '../../domain/entries/stock';
import { useEntryPages, useStockBalances } from '../../hooks/useEntries';
import { useRecord } from '../../hooks/useLocalQuery';
import { formatQuantity } from '../../i18n/entryTexts';
import type { ScreenProps } from '../../navigation/routes';
import { buildMovementCondition, type StockBalance } from '../../repositories/stockRepository';
import { useWorkspace } from '../../store/contexts';
import { spacing } from '../../theme';

function BalanceCard({ stock }: { stock: StockBalance }) {
  const { t } = useTranslation();
  const { sku, unit } = stock.latestMovement;
  const isNegative = stock.balance.startsWith('-');
  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <Text variant="sectionLabel" color="muted">
          {t('stock.inStock')}
        </Text>
        <Text variant="display" color={isNegative ? 'danger' : 'text'} isNumeric>
          {formatQuantity(stock.balance, unit)}
        </Text>
        <Text variant="caption" color="muted">
          {[sku, t('stock.movementCount', { count: stock.movementCount })]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Stack>
      {isNegative && <Notice tone="warning" message={t('stock.negativeHint')} />}
    </Card>
  );
}

/** One item's movements, newest first, each with the balance after it. */
export function StockLedgerScreen({ route }: ScreenProps<'StockLedger'>) {
  const { logbookId, itemKey = '', unitKey = '' } = route.params;
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const contentStyle = useContentStyle();
  const { data: logbook } = useRecord('logbook', logbookId);
  const balancesQuery = useStockBalances(logbookId, { itemKey, unitKey });
  const {
    entries = [],
    error,
    refetch,
    loadMore,
  } = useEntryPages(buildMovementCondition(workspace.id, logbookId, { itemKey, unitKey }));

  if (!balancesQuery.data) {
    return <UnloadedScreen title={t('stock.title')} query={balancesQuery} />;
  }
  const [stock] = balancesQuery.data;
  if (!stock) {
    return <UnavailableScreen title={t('stock.title')} reason="notFound" />;
  }
  const balances = listRunningBalances(
    stock.balance,
    entries.map(entry => entry.content.details as Movement),
  );

  return (
    <Screen header={<Header title={stock.latestMovement.item_name} subtitle={logbook?.name} />}>
      <FlatList
        data={entries}
        onEndReached={loadMore}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={<BalanceCard stock={stock} />}
        ListFooterComponent={error && <ErrorState error={error} onRetry={refetch} />}
        renderItem={({ item: entry, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === entries.length - 1}>
            <LedgerRow
              entry={entry}
              movement={entry.content.details as Movement}
              balance={balances[index] ?? stock.balance}
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
