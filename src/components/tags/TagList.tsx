import type { EntryTag } from '../../domain/entries/tags';
import { useTagColors } from '../../hooks/useTags';
import { TagChip, Text } from '../ui';

/** Sibling chips for a wrapping `Row`. Tags beyond `maxCount` are only counted. */
export function TagList({ tags, maxCount = tags.length }: { tags: EntryTag[]; maxCount?: number }) {
  const getTagColor = useTagColors();
  return (
    <>
      {tags.slice(0, maxCount).map(tag => (
        <TagChip key={tag.id} label={tag.label} color={getTagColor(tag.id)} />
      ))}
      {tags.length > maxCount && (
        <Text variant="badge" color="muted">
          +{tags.length - maxCount}
        </Text>
      )}
    </>
  );
}
