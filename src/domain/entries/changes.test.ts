import { buildEntry, buildEntryContent, CREATED_AT, USER_ID } from '../../../test/support/records';
import { applyEntryChange, applyEntryEdits } from './changes';

const [STEEL, SAND, LIME] = ['Steel', 'Sand', 'Lime'].map(label => ({ id: label, label }));

function buildChange(operation, fields) {
  return {
    change_id: 'change',
    entity_type: 'entry',
    operation,
    client_created_at: CREATED_AT,
    fields,
  };
}

it('keeps a tag that someone else added while the user replaced another', () => {
  const content = buildEntryContent({ tags: [STEEL, LIME] });

  const { tags } = applyEntryEdits(content, { tags: { base_value: [STEEL], new_value: [SAND] } });

  expect(tags).toEqual([LIME, SAND]);
});

it('adds no second version when the server copy already has the change', () => {
  const entry = buildEntry({ version: 2, version_id: 'change' });

  expect(applyEntryChange(entry, buildChange('restore_entry', {}), USER_ID).version).toBe(2);
});

it('adds a version for a restore that changes no field', () => {
  expect(applyEntryChange(buildEntry(), buildChange('restore_entry', {}), USER_ID).version).toBe(2);
});
