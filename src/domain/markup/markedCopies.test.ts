import { replaceMarkedCopy } from './markedCopies';

const original = { id: 'original', type: 'photo', comment: 'Hose', marked_from_id: null };
const markedCopy = { id: 'copy', type: 'photo', comment: 'Split hose', marked_from_id: 'original' };
const file = { id: 'file', type: 'file' };
const image = { id: 'new-copy' };

it('adds the first copy after its original, with the same comment', () => {
  expect(replaceMarkedCopy([original, file], original, image)).toEqual([
    original,
    { id: 'new-copy', type: 'photo', comment: 'Hose', marked_from_id: 'original' },
    file,
  ]);
});

it('replaces an earlier copy, and still names the original', () => {
  expect(replaceMarkedCopy([original, markedCopy], markedCopy, image)).toEqual([
    original,
    { ...markedCopy, id: 'new-copy' },
  ]);
});

it('moves the comment to the original when every mark is deleted', () => {
  expect(replaceMarkedCopy([original, markedCopy], markedCopy, null)).toEqual([
    { ...original, comment: 'Split hose' },
  ]);
});

it('treats a copy whose original is gone as an original', () => {
  const [, newCopy] = replaceMarkedCopy([markedCopy], markedCopy, image);
  expect(newCopy.marked_from_id).toBe('copy');
});
