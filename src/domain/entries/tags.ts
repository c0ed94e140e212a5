import { v5 as createUuidV5 } from 'uuid';

import type { Schemas } from '../../api/types';
import { normalizeText, removeUnstorableCharacters } from '../text';

export type EntryTag = Schemas['EntryTag'];

/** Devices that create the same label get the same ID. `contracts/tag-ids.json` holds the cases. */
export function createTag(workspaceId: string, input: string): EntryTag {
  const label = removeUnstorableCharacters(input).trim().replace(/\s+/g, ' ');
  return { id: createUuidV5(normalizeText(label), workspaceId), label };
}
