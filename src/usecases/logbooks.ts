import { v4 as createUuid } from 'uuid';

import type { Logbook } from '../api/types';
import { AppError } from '../domain/errors';
import { getFieldEdits } from '../domain/fieldEdits';
import { findLogbookNameProblem, type LogbookSettings } from '../domain/logbooks';
import { hasEntries } from '../repositories/logbookRepository';
import { commitChanges } from '../sync/commitChanges';
import { requirePermission, type ChangeContext } from './context';
import { requireLogbookCapacity } from './planLimits';

function getValidName(name: string): string {
  const problem = findLogbookNameProblem(name);
  if (problem) {
    throw new AppError('invalid_input', `Invalid logbook name: ${problem}.`);
  }
  return name.trim();
}

/** Returns the new logbook's ID. */
export async function createLogbook(
  context: ChangeContext,
  settings: LogbookSettings,
): Promise<string> {
  requirePermission(context, 'manage_logbooks');
  const fields = { ...settings, name: getValidName(settings.name) };
  await requireLogbookCapacity(context);
  const logbookId = createUuid();
  await commitChanges(context, [
    { entity_type: 'logbook', entity_id: logbookId, operation: 'create_logbook', fields },
  ]);
  return logbookId;
}

/** Saves the `changes` that differ from `base`, the logbook as the user saw it before editing. */
export async function updateLogbook(
  context: ChangeContext,
  base: Logbook,
  changes: Partial<LogbookSettings & Pick<Logbook, 'archived'>>,
): Promise<void> {
  requirePermission(context, 'manage_logbooks');
  const { name, icon, type, archived } = { ...base, ...changes };
  const fields = getFieldEdits(base, { name: getValidName(name), icon, type, archived });
  if (Object.keys(fields).length > 0) {
    await commitChanges(context, [
      { entity_type: 'logbook', entity_id: base.id, operation: 'update_logbook', fields },
    ]);
  }
}

export async function deleteLogbook(context: ChangeContext, logbookId: string): Promise<void> {
  requirePermission(context, 'manage_logbooks');
  if (await hasEntries(context.database, context.workspace.id, logbookId)) {
    throw new AppError('logbook_not_empty', `Logbook ${logbookId} has entries.`);
  }
  await commitChanges(context, [
    { entity_type: 'logbook', entity_id: logbookId, operation: 'delete_logbook', fields: {} },
  ]);
}
