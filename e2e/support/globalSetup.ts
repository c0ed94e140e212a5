import { runDevelopmentCommand, startBackend } from '../../dev/backend';
import { startWebServer } from './webServer';

/** Starts the API, the worker and the built development app, and returns their teardown. */
export default async function startServers() {
  const web = await startWebServer('dev/dist');
  const backend = await startBackend({ startsWorker: true, environment: { WEB_URL: web.webUrl } });
  process.env.E2E_WEB_URL = web.webUrl;
  process.env.E2E_API_URL = backend.apiUrl;
  await runDevelopmentCommand('seed', backend.environment);
  return async () => {
    web.stop();
    await backend.stop();
  };
}
