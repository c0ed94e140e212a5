import type { Tag } from '../api/types';
import { getFieldEdits } from '../domain/fieldEdits';
import { commitChanges } from '../sync/commitChanges';
import { requirePermission, type ChangeContext } from './context';

export type TagSettings = Pick<Tag, 'color' | 'archived'>;

export async function updateTag(
  context: ChangeContext,
  base: Tag,
  settings: TagSettings,
): Promise<void> {
  requirePermission(context, 'manage_tags');
  const fields = getFieldEdits(base, settings);
  if (Object.keys(fields).length > 0) {
    await commitChanges(context, [
      { entity_type: 'tag', entity_id: base.id, operation: 'update_tag', fields },
    ]);
  }
}
