import { buildEntry } from '../../../test/support/records';
import { listServerOnlyHits, sortHits } from './hits';

function buildHit(day) {
  const occurred = { at: `2027-01-0${day}T09:00:00.000Z`, utc_offset_minutes: 0 };
  return { entry: buildEntry({ changed_at: 10, content: { occurred } }), related_texts: [] };
}

const hit = buildHit(5);

test('a server hit that the device lacks is added', () => {
  expect(listServerOnlyHits([hit], [], {}, false)).toEqual([hit]);
});

test('a hit that both found is not repeated', () => {
  expect(listServerOnlyHits([hit], [hit], {}, false)).toEqual([]);
});

test.each([
  ['an unsynced edit', { changedAt: 10, isSynced: false }],
  ['a newer copy', { changedAt: 11, isSynced: true }],
])('%s on the device overrules a server hit', (_name, copy) => {
  expect(listServerOnlyHits([hit], [], { [hit.entry.id]: copy }, false)).toEqual([]);
});

test('a server hit older than the loaded pages waits for them', () => {
  expect(listServerOnlyHits([hit], [buildHit(6)], {}, true)).toEqual([]);
});

test('hits sort newest first', () => {
  const [older, newer] = [buildHit(1), buildHit(9)];

  expect(sortHits([older, newer, hit])).toEqual([newer, hit, older]);
});
