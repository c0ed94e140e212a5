import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { GroupedRow } from '../../components/entries/GroupedRow';
import { UnloadedScreen } from '../../components/entries/UnloadedScreen';
import { StockRow } from '../../components/stock/StockRow';
import {
  EmptyState,
  Header,
  Notice,
  Screen,
  Stack,
  TextField,
  useContentStyle,
} from '../../components/ui';
import { normalizeText } from '../../domain/text';
import { useStockBalances } from '../../hooks/useEntries';
import { useRecord } from '../../hooks/useLocalQuery';
import { usePullToSync } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function StockScreen({ route, navigation }: ScreenProps<'Stock'>) {
  const { logbookId } = route.params;
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const pullToSync = usePullToSync();
  const logbookQuery = useRecord('logbook', logbookId);
  const balancesQuery = useStockBalances(logbookId);
  const [search, setSearch] = useState('');

  const balances = balancesQuery.data;
  if (!logbookQuery.data || !balances) {
    return (
      <UnloadedScreen
        title={t('stock.title')}
        query={logbookQuery.data ? balancesQuery : logbookQuery}
      />
    );
  }
  const searchKey = normalizeText(search);
  const matches = balances.filter(
    stock =>
      stock.itemKey.includes(searchKey) ||
      normalizeText(stock.latestMovement.sku).includes(searchKey),
  );
  const negativeCount = balances.filter(stock => stock.balance.startsWith('-')).length;
  const emptyState = balances.length === 0 ? 'empty' : 'noMatches';

  const listHeader = (
    <Stack style={styles.listHeader}>
      <TextField
        hidesLabel
        icon="search-outline"
        label={t('stock.search')}
        placeholder={t('stock.search')}
        autoCorrect={false}
        returnKeyType="search"
        value={search}
        onChangeText={setSearch}
      />
      {negativeCount > 0 && (
        <Notice tone="warning" message={t('stock.negativeCount', { count: negativeCount })} />
      )}
    </Stack>
  );

  return (
    <Screen header={<Header title={t('stock.title')} subtitle={logbookQuery.data.name} />}>
      <FlatList
        {...pullToSync}
        data={matches}
        keyExtractor={stock => `${stock.itemKey}\n${stock.unitKey}`}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
        ListHeaderComponent={balances.length > 0 ? listHeader : null}
        ListEmptyComponent={
          <EmptyState
            icon="cube-outline"
            title={t(`stock.${emptyState}.title`)}
            message={t(`stock.${emptyState}.message`)}
          />
        }
        renderItem={({ item: stock, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === matches.length - 1}>
            <StockRow
              stock={stock}
              onPress={() =>
                navigation.navigate('StockLedger', {
                  logbookId,
                  itemKey: stock.itemKey,
                  unitKey: stock.unitKey,
                })
              }
            />
          </GroupedRow>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { marginBottom: spacing.md } });
