import { applyEntryEdits } from './changes';
import mergeCases from '../../../contracts/entry-merge.json';

// A pending edit is shown as if it won every conflict, which is the server's proposed content.
it.each(mergeCases)('$name', testCase => {
  const content = { tags: [], attachments: [], [testCase.field]: testCase.current };
  const edits = { [testCase.field]: { base_value: testCase.base, new_value: testCase.new } };

  expect(applyEntryEdits(content, edits)[testCase.field]).toEqual(testCase.expected_proposed);
});
