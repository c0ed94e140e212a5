import contract from '../../contracts/permissions.json';
import { canEditEntry, hasPermission, PERMISSIONS_BY_ROLE } from './permissions';

it('has exactly the roles and permissions of the contract', () => {
  expect(new Set(Object.keys(PERMISSIONS_BY_ROLE))).toEqual(new Set(contract.roles));
  expect(new Set(Object.values(PERMISSIONS_BY_ROLE).flat())).toEqual(
    new Set(Object.keys(contract.roles_by_permission)),
  );
});

it.each(Object.entries(contract.roles_by_permission))(
  'grants %s to %j',
  (permission, expectedRoles) => {
    expect(contract.roles.filter(role => hasPermission(role, permission))).toEqual(expectedRoles);
  },
);

it.each(contract.entry_edits)('lets $roles edit $name', ({ is_author, is_locked, roles }) => {
  const entry = { isAuthor: is_author, isLocked: is_locked };
  expect(contract.roles.filter(role => canEditEntry(role, entry))).toEqual(roles);
});
