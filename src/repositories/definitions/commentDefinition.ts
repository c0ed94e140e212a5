import { normalizeText } from '../../domain/text';
import type { RecordDefinition } from './RecordDefinition';

export const commentDefinition: RecordDefinition<'comment'> = {
  table: 'comments',
  getColumns: comment => ({
    target_id: comment.target_id,
    search_text: normalizeText(comment.text),
  }),
};
