/** Chips for a `ChipRow`. Each opens a sheet that sets its part of an `EntryFilter`. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntryFilter } from '../../domain/entries/filter';
import { useMembers } from '../../hooks/useMembers';
import { useTagColors, useTags } from '../../hooks/useTags';
import { TagDot } from '../tags/TagDot';
import { Chip, OptionSheet } from '../ui';
import { DateRangeSheet, describeDateRange } from './DateRangeSheet';
import { MemberSheet } from './MemberSheet';

interface FilterChipProps {
  filter: EntryFilter;
  onChange: (filter: EntryFilter) => void;
}

export function DateFilterChip({ filter, onChange }: FilterChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const description = describeDateRange(filter);
  return (
    <>
      <Chip
        hasMenu
        icon="calendar-outline"
        label={description ?? t('entries.filters.dates')}
        isSelected={description !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangeSheet
          range={filter}
          onChange={range => onChange({ ...filter, ...range })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function TagFilterChip({ filter, onChange }: FilterChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { data: tags = [] } = useTags();
  const getTagColor = useTagColors();
  const tagIds = filter.tag_ids ?? [];
  const firstLabel = tags.find(tag => tag.id === tagIds[0])?.label ?? t('entries.filters.tag');

  function toggleTag(tagId: string) {
    const newIds = tagIds.includes(tagId) ? tagIds.filter(id => id !== tagId) : [...tagIds, tagId];
    onChange({ ...filter, tag_ids: newIds.length > 0 ? newIds : undefined });
  }

  return (
    <>
      <Chip
        hasMenu
        label={tagIds.length > 1 ? `${firstLabel} +${tagIds.length - 1}` : firstLabel}
        isSelected={tagIds.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          allowsMultiple
          title={t('tags.title')}
          subtitle={tags.length > 0 ? t('entries.filters.anyOfTags') : t('tags.empty.message')}
          options={tags.map(tag => ({
            value: tag.id,
            label: tag.label,
            leading: <TagDot color={getTagColor(tag.id)} />,
          }))}
          selectedValues={tagIds}
          onSelect={toggleTag}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** A solo user does not see it. */
export function ResponsibleFilterChip({ filter, onChange }: FilterChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { isSolo, getPerson } = useMembers();
  const userId = filter.responsible_id;
  if (isSolo && !userId) {
    return null;
  }
  return (
    <>
      <Chip
        hasMenu
        label={userId ? getPerson(userId).display_name : t('entries.fields.responsible')}
        isSelected={!!userId}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemberSheet
          title={t('entries.fields.responsible')}
          emptyLabel={t('entries.filters.anyone')}
          logbookId={filter.logbook_id}
          userId={userId ?? null}
          onChange={newId => onChange({ ...filter, responsible_id: newId ?? undefined })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
