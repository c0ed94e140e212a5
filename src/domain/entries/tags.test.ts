import cases from '../../../contracts/tag-ids.json';
import { createTag } from './tags';

it.each(cases)('derives the ID of "$label"', ({ workspace_id, label, id }) => {
  expect(createTag(workspace_id, label).id).toBe(id);
});

it('removes a lone surrogate and extra spaces from the label', () => {
  expect(createTag(cases[0].workspace_id, ' Wet \ud83d  concrete ').label).toBe('Wet concrete');
});
