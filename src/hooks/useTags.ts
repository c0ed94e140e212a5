import type { UseQueryResult } from '@tanstack/react-query';

import type { Tag } from '../api/types';
import { listTags } from '../repositories/tagRepository';
import { getSwatchForId } from '../theme';
import { useLocalQuery, useRecordMap } from './useLocalQuery';

/** Every tag by label, with those that were made on this device and have not synced yet. */
export function useTags(): UseQueryResult<Tag[]> {
  return useLocalQuery(['tags'], ['tags', 'entries'], listTags);
}

/** Returns a function that gives a tag's colour: the chosen one, or one derived from its ID. */
export function useTagColors(): (tagId: string) => string {
  const tagsById = useRecordMap('tag');
  return tagId => tagsById.get(tagId)?.color ?? getSwatchForId(tagId);
}
