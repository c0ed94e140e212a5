import { z } from 'zod';

import type { RecordOf, Schemas } from '../../api/types';
import { MAX_NAME_LENGTH } from '../limits';

export type ReportTemplate = RecordOf<'report_template'>;
export type TemplateFields = Schemas['ReportTemplateFields'];
export type ReportColumn = TemplateFields['columns'][number];
export type Orientation = TemplateFields['orientation'];

export const REPORT_COLUMNS: ReportColumn[] = [
  'number',
  'date',
  'logbook',
  'title',
  'text',
  'kind',
  'author',
  'responsible',
  'tags',
  'supplier',
  'item',
  'quantity',
  'person',
  'progress',
  'amount',
  'photos',
  'signatures',
  'transcript',
];

export const INITIAL_COLUMNS: ReportColumn[] = ['number', 'date', 'title', 'responsible', 'amount'];

export type TemplateProblem = 'nameMissing' | 'tooLong' | 'columnsMissing';
export type TemplateProblems = Partial<Record<keyof TemplateFields, TemplateProblem>>;

const templateSchema = z.object({
  name: z.string().trim().min(1, 'nameMissing').max(MAX_NAME_LENGTH, 'tooLong'),
  title: z.string().trim().max(MAX_NAME_LENGTH, 'tooLong'),
  columns: z.array(z.enum(REPORT_COLUMNS)).min(1, 'columnsMissing'),
});

export function findTemplateProblems(fields: TemplateFields): TemplateProblems {
  const issues = templateSchema.safeParse(fields).error?.issues ?? [];
  return Object.fromEntries(
    issues.map(issue => [issue.path[0], issue.message]),
  ) as TemplateProblems;
}

/** Returns only the editable fields of `template`, with its texts trimmed. */
export function getTemplateFields(template: TemplateFields): TemplateFields {
  const { name, title, logo, columns, header_color, orientation } = template;
  return { name: name.trim(), title: title.trim(), logo, columns, header_color, orientation };
}

/** Returns `columns` with `column` at `index`. */
export function moveColumn(
  columns: ReportColumn[],
  column: ReportColumn,
  index: number,
): ReportColumn[] {
  const otherColumns = columns.filter(other => other !== column);
  return [...otherColumns.slice(0, index), column, ...otherColumns.slice(index)];
}
