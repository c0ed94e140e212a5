import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildWorkspace,
  ErrorResponse,
  LOGBOOK_ID,
  renderApp,
} from '../../../test/support/renderApp';

const MEMBER_ROUTE = 'PUT /workspaces/{id}/members/{user_id}';
const INVITE_ROUTE = 'POST /workspaces/{id}/invitations';

function renderMembers({ routes = {}, ...options } = {}) {
  return renderApp({
    path: '/members',
    isOnline: true,
    routes: {
      'GET /workspaces/{id}/members': [],
      'GET /workspaces/{id}/invitations': [],
      ...routes,
    },
    ...options,
  });
}

async function press(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function inviteAddresses(text) {
  fireEvent.changeText(await screen.findByLabelText('Email addresses'), text);
  await press('button', /^Send/);
}

it('tells a member that their role does not include the screen', async () => {
  await renderMembers({ role: 'member' });
  expect(await screen.findByText('Your role doesn’t include this')).toBeOnTheScreen();
});

it('lists the team offline, with inviting disabled and a note', async () => {
  await renderMembers({ isOnline: false });

  expect(await screen.findByText('Luis Vega')).toBeOnTheScreen();
  expect(await screen.findByText(/need a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite by email' })).toBeDisabled();
});

it('limits a member to the chosen logbook', async () => {
  const updateMember = jest.fn();
  await renderMembers({ routes: { [MEMBER_ROUTE]: updateMember } });

  await press('button', /Luis Vega/);
  await press('switch', /All logbooks/);
  await press('checkbox', /North site/);
  await press('button', 'Save changes');

  await waitFor(() => expect(updateMember).toHaveBeenCalled());
  expect(updateMember.mock.calls[0][0].body).toEqual({ role: 'member', logbook_ids: [LOGBOOK_ID] });
});

it('keeps the chosen role when the server refuses the change', async () => {
  await renderMembers({ routes: { [MEMBER_ROUTE]: new ErrorResponse(403, 'permission_denied') } });

  await press('button', /Luis Vega/);
  await press('radio', /Viewer/);
  await press('button', 'Save changes');

  expect(await screen.findByText(/Your role doesn’t allow this/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Viewer/ })).toBeChecked();
});

it('does not let the only admin change their own role', async () => {
  await renderMembers({ role: 'admin' });

  await press('button', /Ana Torres \(you\)/);

  expect(await screen.findByText(/You are the only admin/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /Viewer/ })).toBeDisabled();
});

it('opens no invitation form at the limit of the free plan', async () => {
  await renderMembers({ workspace: { plan: 'free' } });

  await press('button', 'Invite by email');

  expect(await screen.findByText(/1 person/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Email addresses')).toBeNull();
});

it.each([
  ['omar@example.com, eva@', '“eva@” isn’t an email address.'],
  ['Luis@example.com', 'luis@example.com is already in this workspace.'],
])('names the address that prevents inviting %j', async (text, message) => {
  await renderMembers({ path: '/members/invite' });

  await inviteAddresses(text);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('shares the link of an invitation to one logbook', async () => {
  const app = await renderMembers({
    path: `/members/invite?logbookId=${LOGBOOK_ID}`,
    routes: {
      [INVITE_ROUTE]: ({ body }) => [
        { id: '1', email: body.emails[0], url: `https://jornada.test/${body.logbook_ids}` },
      ],
    },
  });

  await inviteAddresses('omar@example.com');
  await press('button', /omar@example.com/);

  await waitFor(() =>
    expect(app.platform.documents.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`https://jornada.test/${LOGBOOK_ID}`),
    ),
  );
});

it('finds an invitation that arrived while the app was suspended', async () => {
  const app = await renderMembers({ path: '/workspaces' });
  await screen.findByRole('button', { name: 'Create workspace' });
  await (await app.getContext()).sync.syncNow();
  app.server.routes['GET /invitations'] = [
    { id: '1', workspace_name: 'Vega Farms', inviter_name: 'Luis Vega', role: 'viewer' },
  ];

  await app.setAppState('active');

  expect(await screen.findByText('Luis Vega invited you as a viewer.')).toBeOnTheScreen();
});

it('opens the one shared logbook after accepting', async () => {
  await renderMembers({
    path: '/workspaces',
    routes: {
      'GET /invitations': [
        { id: '1', workspace_name: 'Vega Farms', inviter_name: 'Luis Vega', role: 'member' },
      ],
      'POST /invitations/{id}/accept': buildWorkspace({ logbook_ids: [LOGBOOK_ID] }),
    },
  });

  await press('button', 'Accept');

  expect((await screen.findAllByRole('button', { name: 'Add entry' }))[0]).toBeOnTheScreen();
});

it('explains a link whose invitation is not open for this account', async () => {
  await renderMembers({ path: '/invitations/00000000-0000-4000-8000-0000000000c1' });
  expect(await screen.findByText(/isn’t open for ana@example.com/)).toBeOnTheScreen();
});
