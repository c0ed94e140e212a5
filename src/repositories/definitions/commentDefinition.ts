import { normalizeText } from '../../domain/text';
import type { RecordDefinition } from './RecordDefinition';

export const commentDefinition: RecordDefinition<'comment'> = {
  table: 'comments',
  getColumns: comment => ({
    target_id: comment.target_id,
    logbook_id: comment.logbook_id,
    author_id: comment.author_id,
    created_at: comment.created_at,
    search_text: normalizeText(comment.text),
  }),
  applyChange(comment, change, userId) {
    if (change.operation === 'delete_comment') {
      return null;
    }
    return (
      comment ?? {
        ...change.fields,
        id: change.entity_id,
        changed_at: 0,
        author_id: userId,
        created_at: change.client_created_at,
      }
    );
  },
  listParentIds: change => (change.operation === 'create_comment' ? [change.fields.target_id] : []),
};
