import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { dragFinger } from '../../../test/support/drawing';
import {
  buildEntry,
  renderApp,
  storeRecords,
  TEAMMATE_ID,
  USER_ID,
} from '../../../test/support/renderApp';
import { buildSignature, buildSignatureRequest } from '../../../test/support/signatures';
import { listEntrySignatures } from '../../repositories/signatureRepository';

const PNG_MAGIC_BYTES = [0x89, 0x50, 0x4e, 0x47];
const STROKE = [
  { x: 40, y: 120 },
  { x: 90, y: 40 },
  { x: 200, y: 130 },
];
const entry = buildEntry();
const editedEntry = {
  ...buildEntry({ content: { title: 'Slab cracked' } }),
  id: entry.id,
  version: 2,
};
const requestToUser = buildSignatureRequest(entry, {
  signer_id: USER_ID,
  requester_id: TEAMMATE_ID,
});

function openEntry({ path = '', role = 'member', shownEntry = entry, signatures = [] } = {}) {
  return renderApp({
    role,
    path: `/entries/${entry.id}${path}`,
    records: { entry: [shownEntry], signature: signatures },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function drawAndConfirm() {
  await dragFinger('Signature pad', STROKE);
  fireEvent.press(screen.getByRole('checkbox'));
  await screen.findByRole('checkbox', { checked: true });
}

async function waitForSignature(app, state) {
  const { database, workspace } = await app.getContext();
  return waitFor(async () => {
    const signatures = await listEntrySignatures(database, workspace.id, entry.id);
    expect(signatures.at(-1)?.state).toBe(state);
    return signatures.at(-1);
  });
}

describe('signing offline', () => {
  it('stores the version on screen with a PNG of the strokes', async () => {
    const app = await openEntry({ path: '/sign' });
    await drawAndConfirm();
    await pressButton('Sign');

    const signature = await waitForSignature(app, 'signed');
    expect(signature).toMatchObject({
      typed_name: 'Ana Torres',
      version_id: entry.version_id,
      snapshot: entry.content,
    });
    const { media, workspace } = await app.getContext();
    const bytes = await media.readBytes(workspace.id, signature.image.id);
    expect([...bytes.subarray(0, 4)]).toEqual(PNG_MAGIC_BYTES);
  });

  it('locks the entry for its author at once', async () => {
    await openEntry();
    await screen.findByRole('button', { name: 'Edit' });
    await pressButton('Sign');
    await drawAndConfirm();
    await pressButton('Sign');

    await screen.findByText('Signed');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull());
  });

  it('names the guest and the member', async () => {
    const app = await openEntry({ path: '/sign?signer=guest' });
    fireEvent.changeText(await screen.findByLabelText('Guest’s full name'), 'Inspector Gil');
    await drawAndConfirm();
    await pressButton('Sign');

    expect(await waitForSignature(app, 'signed')).toMatchObject({
      is_guest: true,
      typed_name: 'Inspector Gil',
      signer_id: USER_ID,
    });
  });

  it('answers the open request', async () => {
    const app = await openEntry({ path: '/sign', signatures: [requestToUser] });
    await drawAndConfirm();
    await pressButton('Sign');

    expect((await waitForSignature(app, 'signed')).id).toBe(requestToUser.id);
  });

  it('says what is missing from an empty form', async () => {
    await openEntry({ path: '/sign' });
    await pressButton('Sign');

    expect(await screen.findByText('Draw your signature.')).toBeTruthy();
    expect(screen.getByText('Tick the box to confirm.')).toBeTruthy();
  });

  it('withdraws the confirmation when the entry changes on screen', async () => {
    const app = await openEntry({ path: '/sign' });
    await drawAndConfirm();

    await storeRecords((await app.getContext()).database, { entry: [editedEntry] });

    await screen.findByText(/This entry changed while you had it open/);
    expect(screen.getByRole('checkbox', { checked: false })).toBeTruthy();
  });

  it('is not possible until the attachments are on the device', async () => {
    const file = {
      ...buildSignature(entry).image,
      type: 'file',
      file_name: 'plan.pdf',
      comment: '',
    };
    await openEntry({
      path: '/sign',
      shownEntry: { ...entry, content: { ...entry.content, attachments: [file] } },
    });

    await screen.findByText(/You can sign once every attachment is on this device/);
    expect(screen.getByRole('button', { name: 'Sign', disabled: true })).toBeTruthy();
  });

  it('is not offered to a viewer', async () => {
    await openEntry({ path: '/sign', role: 'viewer' });

    expect(await screen.findByText('Your role doesn’t include this')).toBeTruthy();
  });
});

describe('a request', () => {
  it('is declined with a reason', async () => {
    const app = await openEntry({ path: '/sign', signatures: [requestToUser] });
    await pressButton('Decline');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'The depth is wrong');
    await pressButton('Decline to sign');

    expect((await waitForSignature(app, 'declined')).decline_reason).toBe('The depth is wrong');
  });

  it('is cancelled by its requester', async () => {
    await openEntry({ signatures: [buildSignatureRequest(entry)] });
    await pressButton('Cancel request');

    await waitFor(() => expect(screen.queryByText('Requested')).toBeNull());
  });

  it('leaves the queue when its entry is deleted', async () => {
    const deletedEntry = { ...entry, deleted_at: entry.edited_at };
    await renderApp({
      path: '/to-sign',
      records: { entry: [deletedEntry], signature: [requestToUser] },
    });

    expect(await screen.findByText('Nothing to sign')).toBeTruthy();
  });
});

describe('an outdated signature', () => {
  const options = { role: 'admin', shownEntry: editedEntry, signatures: [buildSignature(entry)] };

  it('is requested again from the same member', async () => {
    const app = await openEntry(options);
    await pressButton('Request re-sign');

    expect((await waitForSignature(app, 'requested')).signer_id).toBe(TEAMMATE_ID);
  });

  it('shows exactly what was signed', async () => {
    await openEntry(options);
    fireEvent.press(await screen.findByText('Outdated'));

    expect(await screen.findByText('Slab poured')).toBeTruthy();
  });
});

it('shows the signature of a deleted entry as void', async () => {
  const shownEntry = { ...editedEntry, deleted_at: entry.edited_at, is_locked: true };
  await openEntry({ role: 'admin', shownEntry, signatures: [buildSignature(entry)] });

  expect(await screen.findByText('Void')).toBeTruthy();
});
