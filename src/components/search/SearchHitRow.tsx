import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { listSearchableTexts } from '../../domain/entries/searchableTexts';
import { findExcerpt } from '../../domain/search/highlights';
import type { SearchHit } from '../../domain/search/hits';
import { listSearchTerms } from '../../domain/search/terms';
import { getEntryTitle } from '../../i18n/entryTexts';
import { EntryRow } from '../entries/EntryRow';
import { HighlightedText } from './HighlightedText';

interface SearchHitRowProps {
  hit: SearchHit;
  searchText: string | undefined;
  logbookName: string | undefined;
  isSelected: boolean;
  onOpen: (entryId: string) => void;
}

export const SearchHitRow = memo(function SearchHitRow(props: SearchHitRowProps) {
  const { hit, searchText, logbookName, isSelected, onOpen } = props;
  // The fallback title follows the language.
  useTranslation();
  const { entry, related_texts } = hit;
  const terms = listSearchTerms(searchText);
  const title = getEntryTitle(entry.content);
  const excerpt = findExcerpt(
    title,
    [...listSearchableTexts(entry.content), ...related_texts],
    terms,
  );
  return (
    <EntryRow
      showsDay
      entry={entry}
      logbookName={logbookName}
      isSelected={isSelected}
      title={<HighlightedText text={title} terms={terms} />}
      excerpt={excerpt && <HighlightedText text={excerpt} terms={terms} />}
      onPress={() => onOpen(entry.id)}
    />
  );
});
