import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getDraftId, toContent } from '../../domain/entries/form';
import { useDrafts } from '../../hooks/useDrafts';
import { getEntryTitle } from '../../i18n/entryTexts';
import { IconTile, ListGroup, ListRow } from '../ui';

/** Leads back to the drafts that a crash or a closed tab left, of one logbook or of all. */
export function DraftList({ logbookId }: { logbookId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const drafts = useDrafts().filter(draft => !logbookId || draft.target.logbookId === logbookId);
  if (drafts.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {drafts.map(({ target, values }) => (
        <ListRow
          key={getDraftId(target)}
          leading={<IconTile name="create-outline" tone="warning" />}
          title={t('entries.drafts.title')}
          subtitle={getEntryTitle(toContent(values))}
          actionLabel={t('entries.drafts.continue')}
          onPress={() => navigation.navigate('EntryEditor', target)}
        />
      ))}
    </ListGroup>
  );
}
