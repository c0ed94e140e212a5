import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEntry, CREATED_AT, ErrorResponse, renderApp } from '../../../test/support/renderApp';
import { listRecords } from '../../repositories/recordRepository';

const TEMPLATE = {
  id: '00000000-0000-4000-8000-0000000000c1',
  changed_at: 1,
  name: 'Client weekly',
  title: 'Weekly site report',
  logo: null,
  columns: ['date', 'title'],
  header_color: '#0E7490',
  orientation: 'landscape',
};

function buildReport(fields = {}) {
  return {
    id: 'report-1',
    format: 'pdf',
    title: 'Logbook report',
    logbook_name: 'North site',
    status: 'done',
    progress_percent: 100,
    entry_count: 1,
    photo_count: 0,
    missing_photo_count: 0,
    error: null,
    file_url: '/reports/report-1/file',
    file_name: 'Logbook report.pdf',
    file_bytes: 3,
    mime: 'application/pdf',
    created_at: CREATED_AT,
    expires_at: CREATED_AT,
    ...fields,
  };
}

async function openBuilder({ routes = {}, ...options } = {}) {
  const app = await renderApp({
    path: '/reports',
    isOnline: true,
    records: { entry: [buildEntry()], report_template: [TEMPLATE] },
    routes: {
      'GET /reports': [],
      'POST /report-scopes': { entry_count: 1, photo_count: 3, missing_photo_count: 0 },
      'POST /reports': buildReport(),
      ...routes,
    },
    ...options,
  });
  await screen.findByRole('button', { name: 'Generate' });
  return app;
}

async function pressControl(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

async function listTemplates(app) {
  const { database, workspace } = await app.getContext();
  return listRecords(database, workspace.id, 'report_template');
}

describe('the report builder', () => {
  test('is disabled offline, with a note', async () => {
    await openBuilder({ isOnline: false });

    expect(await screen.findByText(/they need a connection/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });

  test('cannot generate an empty scope', async () => {
    await openBuilder({ records: {} });

    expect(await screen.findByText('No entries match. Widen the dates or filters.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  });

  test('says when photos have not uploaded', async () => {
    const summary = { entry_count: 1, photo_count: 3, missing_photo_count: 2 };

    await openBuilder({ routes: { 'POST /report-scopes': summary } });

    expect(await screen.findByText(/2 photos haven’t uploaded yet/)).toBeVisible();
  });

  test('requests the chosen format, with the orientation of the chosen template', async () => {
    const app = await openBuilder();
    await pressControl('Excel', 'radio');
    await screen.findByRole('radio', { name: 'Excel', checked: true });
    await pressControl(/^Template/);
    await pressControl(/Client weekly/, 'radio');
    await screen.findByRole('radio', { name: 'Landscape', checked: true });

    await pressControl('Generate');

    await screen.findByText('Your report is ready');
    expect(app.server.requests.find(({ route }) => route === 'POST /reports').body).toMatchObject({
      format: 'xlsx',
      template_id: TEMPLATE.id,
      orientation: 'landscape',
    });
  });

  test('names the limit of an oversized scope', async () => {
    const refusal = new ErrorResponse(422, 'report_too_many_entries', {
      limit: 20000,
      total: 20001,
    });
    await openBuilder({ routes: { 'POST /reports': refusal } });

    await pressControl('Generate');

    expect(await screen.findByText(/up to 20,000 entries, and 20,001 match/)).toBeVisible();
  });

  test('shares a finished report under its file name', async () => {
    const app = await openBuilder({
      routes: { 'GET /reports': [buildReport()], 'GET /reports/{id}': buildReport() },
    });
    await pressControl(/^Logbook report/);

    await pressControl('Share');

    await waitFor(() =>
      expect(app.platform.documents.shareDownload).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'Logbook report.pdf', mime: 'application/pdf' }),
      ),
    );
  });

  test('retries a failed report', async () => {
    await openBuilder({
      routes: {
        'GET /reports': [buildReport({ status: 'failed', error: 'internal_error' })],
        'POST /reports/{id}/retry': buildReport(),
      },
    });
    await pressControl(/^Logbook report/);

    await pressControl('Try again');

    expect(await screen.findByText('Your report is ready')).toBeVisible();
  });
});

describe('templates', () => {
  test('a new one is saved offline, with its column order', async () => {
    const app = await renderApp({ path: '/report-template-form', isOnline: false });
    fireEvent.changeText(await screen.findByLabelText('Template name'), ' Deliveries ');
    await pressControl('Remove Responsible');
    await pressControl('Move Amount up');

    await pressControl('Save template');

    await waitFor(async () =>
      expect(await listTemplates(app)).toMatchObject([
        { name: 'Deliveries', columns: ['number', 'date', 'amount', 'title'] },
      ]),
    );
  });

  test('one without a name is not saved', async () => {
    const app = await renderApp({ path: '/report-template-form' });

    await pressControl('Save template');

    expect((await screen.findAllByText('Give the template a name.'))[0]).toBeVisible();
    expect(await listTemplates(app)).toEqual([]);
  });

  test('one is deleted after a confirmation', async () => {
    await renderApp({
      path: '/report-templates',
      records: { report_template: [TEMPLATE] },
      isOnline: false,
    });
    await pressControl(/Client weekly/);
    await pressControl('Delete template');

    await pressControl('Delete');

    expect(await screen.findByText('Make reports your own')).toBeVisible();
  });

  test('a member cannot manage them', async () => {
    await renderApp({ path: '/report-templates', role: 'member' });

    expect(await screen.findByText('Your role doesn’t include this')).toBeVisible();
  });
});
