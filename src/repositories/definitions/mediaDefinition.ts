import { normalizeText } from '../../domain/text';
import type { RecordDefinition } from './RecordDefinition';

export const mediaDefinition: RecordDefinition<'media'> = {
  table: 'media',
  getColumns: media => ({
    entry_id: media.entry_id,
    logbook_id: media.logbook_id,
    type: media.type,
    is_uploaded: Number(media.is_uploaded),
    search_text: normalizeText(media.transcript ?? ''),
  }),
};
