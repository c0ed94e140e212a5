import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EntryDetailBody } from '../../components/entries/EntryDetailBody';
import { MenuButton } from '../../components/entries/MenuButton';
import { UnloadedScreen } from '../../components/entries/UnloadedScreen';
import { useEntryActions } from '../../components/entries/useEntryActions';
import { Button, Header, IconButton, Screen, ScrollContent } from '../../components/ui';
import { useRecord } from '../../hooks/useLocalQuery';
import { getEntryName } from '../../i18n/entryTexts';
import type { ScreenProps } from '../../navigation/routes';
import type { Local } from '../../repositories/recordRepository';

function EntryDetail({ entry }: { entry: Local<'entry'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: logbook } = useRecord('logbook', entry.logbook_id);
  const { menuActions, share, openHistory, openEditor, openSignaturePad } = useEntryActions(
    entry,
    navigation.goBack,
  );
  const name = getEntryName(entry);

  const header = (
    <Header title={name} subtitle={logbook?.name}>
      <IconButton icon="share-outline" label={t('common.share')} onPress={share} />
      {openEditor && (
        <IconButton icon="create-outline" label={t('common.edit')} onPress={openEditor} />
      )}
      <MenuButton title={name} label={t('entries.detail.menu')} actions={menuActions} />
    </Header>
  );
  const footer = (
    <>
      <Button
        fill
        variant="secondary"
        icon="time-outline"
        label={t('entries.detail.history')}
        onPress={openHistory}
      />
      {openSignaturePad && (
        <Button fill icon="create" label={t('entries.detail.sign')} onPress={openSignaturePad} />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <EntryDetailBody entry={entry} />
      </ScrollContent>
    </Screen>
  );
}

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>) {
  const { t } = useTranslation();
  const query = useRecord('entry', route.params.entryId);
  return query.data ? (
    <EntryDetail key={query.data.id} entry={query.data} />
  ) : (
    <UnloadedScreen title={t('entries.entry')} query={query} />
  );
}
