import { buildEntry } from '../../../test/support/records';
import { buildHistory, countDaysUntilPurge, getRestoredContent } from './history';

const { content } = buildEntry();

function buildVersion(version, changes, applied = true) {
  return {
    id: `${version}-${applied}`,
    version,
    applied,
    created_at: '2027-01-11T10:00:00.000Z',
    content: { ...content, ...changes },
  };
}

test('an unapplied version stands above the version that it met', () => {
  const history = buildHistory([
    buildVersion(1, {}),
    buildVersion(2, {}),
    buildVersion(1, {}, false),
  ]);

  expect(history.map(item => item.version.id)).toEqual(['2-true', '1-false', '1-true']);
});

test('a version whose predecessor is not cached is compared with nothing', () => {
  const [newest] = buildHistory([buildVersion(1, {}), buildVersion(3, {})]);

  expect(newest.previous).toBeNull();
});

test('restoring an applied version brings back every field', () => {
  const item = { version: buildVersion(2, { title: 'Old' }), previous: buildVersion(1, {}) };

  expect(getRestoredContent({ ...content, supplier: 'Added later' }, item)).toEqual({
    ...content,
    title: 'Old',
  });
});

test('applying a correction keeps a later edit of another field', () => {
  const item = {
    version: buildVersion(1, { title: 'Corrected' }, false),
    previous: buildVersion(1, {}),
  };

  expect(getRestoredContent({ ...content, supplier: 'Added later' }, item)).toMatchObject({
    title: 'Corrected',
    supplier: 'Added later',
  });
});

test('an entry deleted ten days ago has twenty days left', () => {
  const entry = buildEntry({ deleted_at: '2027-01-01T09:00:00.000Z' });

  expect(countDaysUntilPurge(entry, Date.parse('2027-01-11T10:00:00.000Z'))).toBe(20);
});

test('a signed entry is never purged', () => {
  const entry = buildEntry({ deleted_at: '2027-01-01T09:00:00.000Z', is_locked: true });

  expect(countDaysUntilPurge(entry, Date.parse('2027-01-11T10:00:00.000Z'))).toBeNull();
});
