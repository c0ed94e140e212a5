/** The rules of an entry, shared with the server through `contracts/entry-validation.json`. */
import { z } from 'zod';

import type { EntryContent } from '../../api/types';
import { AppError } from '../errors';
import {
  MAX_ATTACHMENT_COUNT,
  MAX_COMMENT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_TAG_COUNT,
  MAX_TEXT_LENGTH,
} from '../limits';
import { AMOUNT_PATTERN, QUANTITY_PATTERN } from './decimals';

export type EntryProblem =
  | 'contentMissing'
  | 'required'
  | 'nameTooLong'
  | 'textTooLong'
  | 'commentTooLong'
  | 'numberTooLong'
  | 'amountInvalid'
  | 'currencyMissing'
  | 'quantityInvalid'
  | 'percentInvalid'
  | 'dateInvalid'
  | 'tooManyTags'
  | 'tooManyAttachments';

/** The first problem of each field. A nested field has its own name, such as `quantity`. */
export type EntryProblems = Partial<Record<string, EntryProblem>>;

/** Counts code points, as the server does. */
export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || [...text].length <= maxLength;
}

function createTextSchema(maxLength: number, problem: EntryProblem) {
  return z.string().refine(text => isWithinLength(text, maxLength), problem);
}

const shortText = createTextSchema(MAX_NAME_LENGTH, 'nameTooLong');
const name = shortText.refine(text => text.trim() !== '', 'required');

const contentSchema = z.object({
  occurred: z.object({ at: z.string().regex(/^(19|2\d)\d\d-/, 'dateInvalid') }),
  title: shortText,
  text: createTextSchema(MAX_TEXT_LENGTH, 'textTooLong'),
  details: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('general') }),
    z.object({
      kind: z.literal('item_movement'),
      item_name: name,
      sku: shortText,
      quantity: z.string().regex(QUANTITY_PATTERN, 'quantityInvalid'),
      unit: shortText,
    }),
    z.object({
      kind: z.literal('person'),
      person_name: name,
      role: shortText,
      organization: shortText,
      purpose: shortText,
    }),
  ]),
  money: z
    .object({
      amount: z.string().regex(AMOUNT_PATTERN, 'amountInvalid'),
      currency: z.string().regex(/^[A-Z]{3}$/, 'currencyMissing'),
    })
    .nullable(),
  supplier: shortText,
  progress: z
    .object({
      percent: z.int('percentInvalid').min(0, 'percentInvalid').max(100, 'percentInvalid'),
    })
    .nullable(),
  tags: z.array(z.object({ label: name })).max(MAX_TAG_COUNT, 'tooManyTags'),
  attachments: z
    .array(z.object({ comment: createTextSchema(MAX_COMMENT_LENGTH, 'commentTooLong') }))
    .max(MAX_ATTACHMENT_COUNT, 'tooManyAttachments'),
});

export function findEntryProblems(content: EntryContent): EntryProblems {
  const problems: EntryProblems = {};
  for (const issue of contentSchema.safeParse(content).error?.issues ?? []) {
    problems[String(issue.path.at(-1))] ??= issue.message as EntryProblem;
  }
  if (!content.title.trim() && !content.text.trim() && content.attachments.length === 0) {
    problems.title = 'contentMissing';
  }
  return problems;
}

export function requireValidContent(content: EntryContent): void {
  const problems = findEntryProblems(content);
  if (Object.keys(problems).length > 0) {
    throw new AppError('invalid_input', `Invalid entry content: ${JSON.stringify(problems)}.`);
  }
}
