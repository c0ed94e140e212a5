import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Logbook } from '../../api/types';
import { useWorkspace } from '../../store/contexts';
import { Button, EmptyState } from '../ui';

export function EntryListEmptyState({ logbook }: { logbook: Logbook }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();
  const logbookId = logbook.id;
  if (!can('create_entries') || logbook.archived) {
    return (
      <EmptyState
        title={t('entries.list.empty.readOnly.title')}
        message={t('entries.list.empty.readOnly.message')}
      />
    );
  }
  return (
    <EmptyState
      title={t(`entries.list.empty.${logbook.type}.title`)}
      message={t(`entries.list.empty.${logbook.type}.message`)}
    >
      <Button
        icon="add"
        label={t('entries.list.add')}
        onPress={() => navigation.navigate('EntryEditor', { logbookId })}
      />
      {can('transfer_data') && (
        <Button
          variant="link"
          size="compact"
          label={t('entries.list.menu.import')}
          onPress={() => navigation.navigate('ImportEntries', { logbookId })}
        />
      )}
    </EmptyState>
  );
}
