import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildEntryContent,
  CREATED_AT,
  ErrorResponse,
  LOGBOOK_ID,
  renderApp,
} from '../../../test/support/renderApp';
import { MAX_FILE_BYTES } from '../../domain/limits';

const IMPORT_PATH = `/logbooks/${LOGBOOK_ID}/import`;
const IMPORTS = '/workspaces/{id}/imports';
const EXPORTS = '/workspaces/{id}/exports';
const DRAFT = { id: 'draft', file_name: 'diary.csv', status: 'draft' };
const PREVIEW = {
  sheet_names: [''],
  sheet_index: 0,
  columns: [
    { header: 'Day', example: '25/01/2027', field: 'date' },
    { header: 'Work', example: 'Cement', field: 'title' },
    { header: 'Place', example: 'Gate', field: null },
  ],
  is_ready: true,
  new_count: 1,
  duplicate_count: 0,
  error_count: 0,
  rows: [{ row_number: 2, content: buildEntryContent({ title: 'Cement' }) }],
  errors: [],
};
const EXPORT = {
  id: 'export',
  status: 'done',
  file_name: 'Jornada.zip',
  file_bytes: 2048,
  entry_count: 3,
  media_count: 1,
  missing_media_count: 0,
  created_at: CREATED_AT,
  expires_at: CREATED_AT,
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false, busy: false }));
}

function renderImport(routes = {}) {
  return renderApp({
    path: IMPORT_PATH,
    isOnline: true,
    routes: {
      [`GET ${IMPORTS}`]: [],
      [`POST ${IMPORTS}`]: DRAFT,
      [`POST ${IMPORTS}/{id}/preview`]: PREVIEW,
      [`POST ${IMPORTS}/{id}/start`]: DRAFT,
      ...routes,
    },
  });
}

describe('import', () => {
  it('moves a field to the column that the user chooses, and starts with it', async () => {
    const app = await renderImport();
    await pressButton('Choose a file');
    await pressButton(/^Place/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Title' }));
    await pressButton('Import 1 entry');

    await screen.findByRole('button', { name: 'Choose a file' });
    const start = app.server.requests.find(({ url }) => url.endsWith('/start'));
    expect(start.body).toEqual({ fields: ['date', null, 'title'] });
  });

  it('names the fix for a file that the server cannot decode', async () => {
    await renderImport({ [`POST ${IMPORTS}`]: new ErrorResponse(422, 'import_not_utf8') });
    await pressButton('Choose a file');
    expect(await screen.findByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
  });

  it('refuses a file over the size limit without sending it', async () => {
    const app = await renderImport();
    const file = { ...app.device.createPickedFile('big.csv'), bytes: MAX_FILE_BYTES + 1 };
    app.platform.documents.pickFiles.mockResolvedValue([file]);

    await pressButton('Choose a file');

    expect(await screen.findByText(/Split the file/)).toBeOnTheScreen();
    expect(app.server.requests.map(({ route }) => route)).not.toContain(`POST ${IMPORTS}`);
  });

  it('is disabled offline, with a note', async () => {
    await renderApp({ path: IMPORT_PATH });
    expect(await screen.findByText('Importing needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  });
});

describe('export', () => {
  it('downloads with the token in a header, not in the URL', async () => {
    const app = await renderApp({
      path: '/export',
      isOnline: true,
      routes: { [`GET ${EXPORTS}`]: [EXPORT] },
    });

    await pressButton('Download');

    await waitFor(() =>
      expect(app.platform.documents.shareDownload).toHaveBeenCalledWith(
        expect.objectContaining({
          url: expect.stringMatching(/\/exports\/export\/file$/),
          headers: { Authorization: 'Bearer access-token' },
          name: 'Jornada.zip',
        }),
      ),
    );
  });

  it('says when files had not been uploaded', async () => {
    const routes = { [`GET ${EXPORTS}`]: [{ ...EXPORT, missing_media_count: 2 }] };
    await renderApp({ path: '/export', isOnline: true, routes });
    expect(await screen.findByText(/^2 files are missing/)).toBeOnTheScreen();
  });
});

it.each([IMPORT_PATH, '/export'])('tells a member that %s is for admins', async path => {
  await renderApp({ path, role: 'member' });
  expect(await screen.findByText('Your role doesn’t include this')).toBeOnTheScreen();
});
