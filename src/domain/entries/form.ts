/** Converts between an entry's content and the editor's fields. */
import type { EntryContent, EntryKind, Money } from '../../api/types';
import { MAX_NAME_LENGTH } from '../limits';
import { hasTooManyDigits, parseAmount, parseQuantity, toDecimalInput } from './decimals';
import type { Movement } from './stock';
import { findEntryProblems, type EntryProblems } from './validation';

/** It holds the fields of every kind, so that changing the kind loses nothing typed. */
export interface EntryFormValues extends Omit<EntryContent, 'title' | 'details' | 'money'> {
  /** Null while the title follows the item or the person. */
  title: string | null;
  kind: EntryKind;
  item_name: string;
  sku: string;
  quantity: string;
  unit: string;
  movement_direction: Movement['direction'];
  person_name: string;
  role: string;
  organization: string;
  purpose: string;
  amount: string;
  amount_direction: Money['direction'];
  currency: string;
  signer_ids: string[];
  /** A draft keeps it, so that its numbers read the same after a change of language. */
  decimal_separator: string;
}

/** Opens the editor for a new entry, for the entry `entryId`, or for a copy of `duplicateOfId`. */
export interface EditorTarget {
  logbookId: string;
  entryId?: string;
  duplicateOfId?: string;
}

export interface Draft {
  target: EditorTarget;
  /** What the editor showed when it opened. Null for a new entry. */
  baseContent: EntryContent | null;
  values: EntryFormValues;
}

/** Each target has at most one draft. */
export function getDraftId({ logbookId, entryId, duplicateOfId }: EditorTarget): string {
  return entryId ?? (duplicateOfId ? `duplicate:${duplicateOfId}` : logbookId);
}

function listTitleParts(values: EntryFormValues): string[] {
  switch (values.kind) {
    case 'general':
      return [];
    case 'person':
      return [values.person_name, values.organization];
    case 'item_movement': {
      const quantity = parseQuantity(values.quantity, values.decimal_separator);
      const measure =
        quantity && `${toDecimalInput(quantity, values.decimal_separator)} ${values.unit.trim()}`;
      return [values.item_name, measure ?? ''];
    }
  }
}

/** Returns the prefilled title: `Diesel, 420 L` or `Marta Vidal, City Council`. */
export function getSuggestedTitle(values: EntryFormValues): string {
  const parts = listTitleParts(values).map(part => part.trim());
  return [...parts.filter(Boolean).join(', ')].slice(0, MAX_NAME_LENGTH).join('');
}

export function toFormValues(
  { details, money, ...content }: EntryContent,
  defaults: { currency: string; decimalSeparator: string },
): EntryFormValues {
  const movement = details.kind === 'item_movement' ? details : null;
  const person = details.kind === 'person' ? details : null;
  const values: EntryFormValues = {
    ...content,
    kind: details.kind,
    item_name: movement?.item_name ?? '',
    sku: movement?.sku ?? '',
    quantity: toDecimalInput(movement?.quantity ?? '', defaults.decimalSeparator),
    unit: movement?.unit ?? '',
    movement_direction: movement?.direction ?? 'in',
    person_name: person?.person_name ?? '',
    role: person?.role ?? '',
    organization: person?.organization ?? '',
    purpose: person?.purpose ?? '',
    amount: toDecimalInput(money?.amount ?? '', defaults.decimalSeparator),
    amount_direction: money?.direction ?? 'cost',
    currency: money?.currency ?? defaults.currency,
    signer_ids: [],
    decimal_separator: defaults.decimalSeparator,
  };
  return { ...values, title: content.title === getSuggestedTitle(values) ? null : content.title };
}

function toDetails(values: EntryFormValues): EntryContent['details'] {
  const { kind, sku, unit, role, organization, purpose } = values;
  switch (kind) {
    case 'general':
      return { kind };
    case 'person':
      return { kind, person_name: values.person_name.trim(), role, organization, purpose };
    case 'item_movement':
      return {
        kind,
        item_name: values.item_name.trim(),
        sku,
        quantity: parseQuantity(values.quantity, values.decimal_separator) ?? '',
        unit,
        direction: values.movement_direction,
      };
  }
}

function toMoney(values: EntryFormValues): Money | null {
  if (values.amount.trim() === '') {
    return null;
  }
  const amount = parseAmount(values.amount, values.decimal_separator) ?? '';
  return { amount, direction: values.amount_direction, currency: values.currency };
}

/** A number that does not parse becomes an empty string, which validation refuses. */
export function toContent(values: EntryFormValues): EntryContent {
  const { occurred, text, supplier, responsible_id, progress, tags, attachments } = values;
  const title = values.title ?? getSuggestedTitle(values);
  const needsTitle = !title.trim() && !text.trim() && attachments.length === 0;
  return {
    occurred,
    title: needsTitle ? getSuggestedTitle(values) : title,
    text,
    details: toDetails(values),
    money: toMoney(values),
    supplier,
    responsible_id,
    progress,
    tags,
    attachments,
  };
}

export function findFormProblems(values: EntryFormValues): EntryProblems {
  const problems = findEntryProblems(toContent(values));
  // Naming the item or the person also fills in the title.
  if (problems.title === 'contentMissing' && values.kind !== 'general') {
    delete problems.title;
  }
  for (const name of ['amount', 'quantity'] as const) {
    if (problems[name] && hasTooManyDigits(values[name], values.decimal_separator)) {
      problems[name] = 'numberTooLong';
    }
  }
  return problems;
}
