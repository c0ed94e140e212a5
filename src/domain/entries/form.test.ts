import { buildEntryContent } from '../../../test/support/records';
import { findFormProblems, toContent, toFormValues } from './form';

const DEFAULTS = { currency: 'EUR', decimalSeparator: ',' };
const MOVEMENT = {
  kind: 'item_movement',
  item_name: 'Diesel',
  sku: '',
  quantity: '1.234',
  unit: 'L',
  direction: 'out',
};

function buildValues(changes) {
  return { ...toFormValues(buildEntryContent({ title: '' }), DEFAULTS), ...changes };
}

it.each([
  ['outer whitespace', { title: ' Slab ', text: 'Poured\n' }],
  ['an amount', { money: { amount: '1234.50', direction: 'income', currency: 'MXN' } }],
  ['a quantity with three decimals', { details: MOVEMENT }],
  ['a movement without a title', { title: '', text: 'Tank 2', details: MOVEMENT }],
  ['progress', { progress: { task_id: 'task', percent: 40 } }],
])('gives untouched content with %s back unchanged', (_name, fields) => {
  const content = buildEntryContent(fields);
  expect(toContent(toFormValues(content, DEFAULTS))).toEqual(content);
});

it('titles a person log after the name and the organisation', () => {
  const values = buildValues({ kind: 'person', person_name: 'Marta', organization: 'Council' });
  expect(toContent(values).title).toBe('Marta, Council');
});

it('keeps a prefilled title in step with an edited quantity', () => {
  const content = buildEntryContent({ title: 'Diesel, 1,234 L', details: MOVEMENT });
  expect(toContent({ ...toFormValues(content, DEFAULTS), quantity: '400' }).title).toBe(
    'Diesel, 400 L',
  );
});

it('keeps a typed title when the quantity changes', () => {
  const content = buildEntryContent({ title: 'Refuelled', details: MOVEMENT });
  expect(toContent({ ...toFormValues(content, DEFAULTS), quantity: '400' }).title).toBe(
    'Refuelled',
  );
});

it('asks an empty movement for its item and quantity, and not for a title', () => {
  expect(findFormProblems(buildValues({ kind: 'item_movement' }))).toEqual({
    item_name: 'required',
    quantity: 'quantityInvalid',
  });
});

it('ignores what was typed for another kind', () => {
  expect(findFormProblems(buildValues({ title: 'Slab', quantity: 'many' }))).toEqual({});
});

it('names the digit limit of an amount that is too large', () => {
  expect(findFormProblems(buildValues({ title: 'Slab', amount: '1234567890123' }))).toEqual({
    amount: 'numberTooLong',
  });
});
