import type { EntryContent } from '../../api/types';
import { createOccurrence } from './occurrence';

export function createEmptyContent(now = new Date()): EntryContent {
  return {
    occurred: createOccurrence(now),
    title: '',
    text: '',
    details: { kind: 'general' },
    money: null,
    supplier: '',
    responsible_id: null,
    progress: null,
    tags: [],
    attachments: [],
  };
}

/** Media belongs to one entry and progress to one moment, so a duplicate has neither. */
export function duplicateContent(content: EntryContent, now = new Date()): EntryContent {
  return { ...content, occurred: createOccurrence(now), progress: null, attachments: [] };
}
