import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Entry } from '../../api/types';
import type { Movement } from '../../domain/entries/stock';
import { useMembers } from '../../hooks/useMembers';
import { formatMovement, formatOccurrence, formatQuantity } from '../../i18n/entryTexts';
import { getFirstName } from '../../i18n/format';
import { IconTile, ListRow, Stack, Text } from '../ui';

interface LedgerRowProps {
  entry: Entry;
  movement: Movement;
  /** The balance after the movement. */
  balance: string;
}

export function LedgerRow({ entry, movement, balance }: LedgerRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSolo, getPerson } = useMembers();
  const isIncoming = movement.direction === 'in';
  const details = [
    formatOccurrence(entry.content.occurred, { isShort: true }),
    !isSolo && getFirstName(getPerson(entry.author_id).display_name),
    entry.content.supplier,
  ];
  return (
    <ListRow
      leading={
        <IconTile
          name={isIncoming ? 'arrow-down' : 'arrow-up'}
          tone={isIncoming ? 'success' : 'warning'}
        />
      }
      title={formatMovement(movement)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Stack gap="none" align="flex-end">
          <Text
            variant="secondaryStrong"
            color={balance.startsWith('-') ? 'danger' : 'secondary'}
            isNumeric
          >
            {formatQuantity(balance, '')}
          </Text>
          <Text variant="caption" color="muted">
            {t('stock.balance')}
          </Text>
        </Stack>
      }
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    />
  );
}
