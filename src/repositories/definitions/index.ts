import type { EntityType } from '../../api/types';
import { activityDefinition } from './activityDefinition';
import { commentDefinition } from './commentDefinition';
import { conflictDefinition } from './conflictDefinition';
import { entryDefinition } from './entryDefinition';
import { logbookDefinition } from './logbookDefinition';
import { mediaDefinition } from './mediaDefinition';
import { memberDefinition } from './memberDefinition';
import { notificationDefinition } from './notificationDefinition';
import { reportTemplateDefinition } from './reportTemplateDefinition';
import { signatureDefinition } from './signatureDefinition';
import { tagDefinition } from './tagDefinition';
import { taskDefinition } from './taskDefinition';
import type { RecordDefinition } from './RecordDefinition';

export const RECORD_DEFINITIONS: { [Type in EntityType]: RecordDefinition<Type> } = {
  member: memberDefinition,
  logbook: logbookDefinition,
  tag: tagDefinition,
  entry: entryDefinition,
  conflict: conflictDefinition,
  media: mediaDefinition,
  comment: commentDefinition,
  signature: signatureDefinition,
  task: taskDefinition,
  activity: activityDefinition,
  notification: notificationDefinition,
  report_template: reportTemplateDefinition,
};

export const ENTITY_TYPES = Object.keys(RECORD_DEFINITIONS) as EntityType[];

/** Returns a definition for code that handles every entity type alike. */
export function getDefinition(entityType: EntityType): RecordDefinition<EntityType> {
  return RECORD_DEFINITIONS[entityType] as RecordDefinition<EntityType>;
}
