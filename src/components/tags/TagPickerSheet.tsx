import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createTag, type EntryTag } from '../../domain/entries/tags';
import { isWithinLength } from '../../domain/entries/validation';
import { MAX_NAME_LENGTH, MAX_TAG_COUNT } from '../../domain/limits';
import { normalizeText } from '../../domain/text';
import { useTagColors, useTags } from '../../hooks/useTags';
import { useWorkspace } from '../../store/contexts';
import { Button, ChoiceRow, ListGroup, ListRow, Sheet, Text, TextField } from '../ui';
import { TagDot } from './TagDot';

const MAX_VISIBLE_TAG_COUNT = 60;

interface TagPickerSheetProps {
  selectedTags: EntryTag[];
  onChange: (tags: EntryTag[]) => void;
  onClose: () => void;
}

/** Chooses an entry's tags, and creates one from the typed label. */
export function TagPickerSheet({ selectedTags, onChange, onClose }: TagPickerSheetProps) {
  const { t } = useTranslation();
  const { workspace } = useWorkspace();
  const { data: knownTags = [] } = useTags();
  const getTagColor = useTagColors();
  const [query, setQuery] = useState('');

  const selectedIds = new Set(selectedTags.map(tag => tag.id));
  const offeredTags = knownTags.filter(tag => !tag.archived);
  const offeredIds = new Set(offeredTags.map(tag => tag.id));
  const queryKey = normalizeText(query);
  const matches = [...selectedTags.filter(tag => !offeredIds.has(tag.id)), ...offeredTags].filter(
    tag => normalizeText(tag.label).includes(queryKey),
  );
  const isTooLong = !isWithinLength(query.trim(), MAX_NAME_LENGTH);
  const isFull = selectedTags.length >= MAX_TAG_COUNT;
  const typedTag = queryKey && !isTooLong && !isFull ? createTag(workspace.id, query) : null;

  function toggleTag({ id, label }: EntryTag) {
    onChange(
      selectedIds.has(id)
        ? selectedTags.filter(tag => tag.id !== id)
        : [...selectedTags, { id, label }],
    );
    setQuery('');
  }

  function addTypedTag() {
    if (typedTag && !selectedIds.has(typedTag.id)) {
      // A known tag keeps its spelling.
      toggleTag(knownTags.find(tag => tag.id === typedTag.id) ?? typedTag);
    }
  }

  function finish() {
    if (!matches.length) {
      addTypedTag();
    }
    onClose();
  }

  const isNewLabel = typedTag && !matches.some(tag => tag.id === typedTag.id);
  return (
    <Sheet
      title={t('tags.title')}
      onClose={onClose}
      footer={<Button fill label={t('common.done')} onPress={finish} />}
    >
      <TextField
        hidesLabel
        icon="pricetag-outline"
        label={t('tags.findOrCreate')}
        placeholder={t('tags.findOrCreate')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={addTypedTag}
        submitBehavior="submit"
        returnKeyType="done"
        hint={isFull ? t('entries.problems.tooManyTags') : undefined}
        error={isTooLong ? t('entries.problems.nameTooLong') : undefined}
      />
      {(isNewLabel || matches.length > 0) && (
        <ListGroup>
          {isNewLabel && (
            <ListRow
              icon="add-circle-outline"
              title={t('tags.create', { label: typedTag.label })}
              trailing={null}
              onPress={addTypedTag}
            />
          )}
          {matches.slice(0, MAX_VISIBLE_TAG_COUNT).map(tag => (
            <ChoiceRow
              key={tag.id}
              control="checkbox"
              leading={<TagDot color={getTagColor(tag.id)} />}
              title={tag.label}
              isChecked={selectedIds.has(tag.id)}
              disabled={isFull && !selectedIds.has(tag.id)}
              onPress={() => toggleTag(tag)}
            />
          ))}
        </ListGroup>
      )}
      {matches.length > MAX_VISIBLE_TAG_COUNT && (
        <Text variant="caption" color="muted" align="center">
          {t('common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}
