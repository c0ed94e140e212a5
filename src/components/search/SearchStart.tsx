import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, IconTile, ListGroup, ListRow, ScrollContent, Section } from '../ui';

interface SearchStartProps {
  recentSearches: string[];
  onSearch: (text: string) => void;
  onClearRecent: () => void;
}

/** What the Search tab shows before there is anything to search for. */
export function SearchStart({ recentSearches, onSearch, onClearRecent }: SearchStartProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clearButton = (
    <Button
      variant="link"
      size="compact"
      label={t('common.clear')}
      accessibilityLabel={t('search.recent.clear')}
      onPress={onClearRecent}
    />
  );
  return (
    <ScrollContent>
      {recentSearches.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title={t('search.start.title')}
          message={t('search.start.message')}
        />
      ) : (
        <Section title={t('search.recent.title')} accessory={clearButton}>
          <ListGroup>
            {recentSearches.map(text => (
              <ListRow key={text} icon="time-outline" title={text} onPress={() => onSearch(text)} />
            ))}
          </ListGroup>
        </Section>
      )}
      <ListGroup>
        <ListRow
          leading={<IconTile name="document-text" />}
          title={t('search.reports.title')}
          subtitle={t('search.reports.subtitle')}
          onPress={() => navigation.navigate('ReportBuilder', {})}
        />
      </ListGroup>
    </ScrollContent>
  );
}
