import type { Schemas } from '../api/types';

export type ImportField = NonNullable<Schemas['ImportColumn']['field']>;

export const IMPORT_FIELDS: ImportField[] = [
  'date',
  'time',
  'title',
  'text',
  'tags',
  'amount',
  'cost',
  'income',
  'direction',
  'currency',
  'supplier',
  'responsible',
  'item',
  'sku',
  'quantity',
  'quantity_in',
  'quantity_out',
  'movement',
  'unit',
  'person',
  'role',
  'organization',
  'purpose',
];

/** Gives `field` to one column. It leaves any other column, unless the field takes several. */
export function assignField(
  fields: (ImportField | null)[],
  columnIndex: number,
  field: ImportField | null,
): (ImportField | null)[] {
  const isRepeatable = field === 'text' || field === 'tags';
  return fields.map((current, index) => {
    if (index === columnIndex) {
      return field;
    }
    return current === field && !isRepeatable ? null : current;
  });
}

/** Returns a column's name in a spreadsheet: `A` for index 0, `AA` for index 26. */
export function getColumnLetters(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : getColumnLetters(Math.floor(index / 26) - 1) + letter;
}
