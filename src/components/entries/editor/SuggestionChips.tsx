import type { EntryContent } from '../../../api/types';
import type { EntryFormValues } from '../../../domain/entries/form';
import { normalizeText } from '../../../domain/text';
import { useSuggestions } from '../../../hooks/useEntries';
import type { SuggestedField } from '../../../repositories/suggestionRepository';
import { Chip, Row } from '../../ui';
import { useEntryForm } from './useEntryForm';

/** Choosing an item or a person also fills in what belongs to it. */
function getSuggestedValues(
  field: SuggestedField,
  { details, supplier }: EntryContent,
): Partial<EntryFormValues> {
  if (field === 'supplier') {
    return { supplier };
  }
  switch (details.kind) {
    case 'general':
      return {};
    case 'person':
      return {
        person_name: details.person_name,
        role: details.role,
        organization: details.organization,
      };
    case 'item_movement': {
      const { item_name, sku, unit } = details;
      return field === 'unit' ? { unit } : { item_name, sku, unit };
    }
  }
}

/** Earlier values of `field`, until the field holds one of them. */
export function SuggestionChips({ field }: { field: SuggestedField }) {
  const { values, changeValues } = useEntryForm();
  const suggestions = useSuggestions(field, values[field]).map(content =>
    getSuggestedValues(field, content),
  );
  const key = normalizeText(values[field]);
  if (
    suggestions.length === 0 ||
    suggestions.some(item => normalizeText(item[field] ?? '') === key)
  ) {
    return null;
  }
  return (
    <Row wrap>
      {suggestions.map(suggestion => (
        <Chip
          key={suggestion[field]}
          label={suggestion[field] ?? ''}
          onPress={() => changeValues(suggestion)}
        />
      ))}
    </Row>
  );
}
