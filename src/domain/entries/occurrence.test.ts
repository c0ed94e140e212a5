import { getLocalTimestamp, moveOccurrence } from './occurrence';

it('keeps the offset of an entry that was recorded in another zone when its time is edited', () => {
  const inKathmandu = { at: '2027-01-10T06:00:00.000Z', utc_offset_minutes: 345 };

  const moved = moveOccurrence(inKathmandu, '2027-01-09T23:30');

  expect(moved.utc_offset_minutes).toBe(345);
  expect(getLocalTimestamp(moved)).toBe('2027-01-09T23:30:00.000');
});
