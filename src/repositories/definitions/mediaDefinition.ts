import { normalizeText } from '../../domain/text';
import type { RecordDefinition } from './RecordDefinition';

export const mediaDefinition: RecordDefinition<'media'> = {
  table: 'media',
  getColumns: media => ({
    entry_id: media.entry_id,
    search_text: normalizeText(media.transcript ?? ''),
  }),
};
