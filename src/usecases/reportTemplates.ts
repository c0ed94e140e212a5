import { v4 as createUuid } from 'uuid';

import { AppError } from '../domain/errors';
import { getFieldEdits } from '../domain/fieldEdits';
import {
  findTemplateProblems,
  getTemplateFields,
  type ReportTemplate,
  type TemplateFields,
} from '../domain/reports/templates';
import { commitChanges } from '../sync/commitChanges';
import { requirePermission, type ChangeContext } from './context';

const entity_type = 'report_template';

function getValidFields(fields: TemplateFields): TemplateFields {
  const problems = findTemplateProblems(fields);
  if (Object.keys(problems).length > 0) {
    throw new AppError('invalid_input', `Invalid template: ${JSON.stringify(problems)}.`);
  }
  return getTemplateFields(fields);
}

/** Returns the new template's ID. */
export async function createReportTemplate(
  context: ChangeContext,
  values: TemplateFields,
): Promise<string> {
  requirePermission(context, 'manage_templates');
  const fields = getValidFields(values);
  const templateId = createUuid();
  await commitChanges(context, [
    { entity_type, entity_id: templateId, operation: 'create_report_template', fields },
  ]);
  return templateId;
}

/** Saves the `values` that differ from `base`, the template as the user saw it before editing. */
export async function updateReportTemplate(
  context: ChangeContext,
  base: ReportTemplate,
  values: TemplateFields,
): Promise<void> {
  requirePermission(context, 'manage_templates');
  const fields = getFieldEdits(base, getValidFields(values));
  if (Object.keys(fields).length > 0) {
    await commitChanges(context, [
      { entity_type, entity_id: base.id, operation: 'update_report_template', fields },
    ]);
  }
}

export async function deleteReportTemplate(
  context: ChangeContext,
  templateId: string,
): Promise<void> {
  requirePermission(context, 'manage_templates');
  await commitChanges(context, [
    { entity_type, entity_id: templateId, operation: 'delete_report_template', fields: {} },
  ]);
}
