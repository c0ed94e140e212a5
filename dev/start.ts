/** `npm run dev`: prepares the database, then runs the API, the worker and Metro until Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import { EXPO_ENVIRONMENT, prepareWebAssets, ROOT_DIRECTORY } from '../scripts/webAssets';
import { API_PORT, METRO_PORT } from './app/config';
import { PYTHON, PYTHON_ENVIRONMENT, waitForApi } from './backend';
import demoPeople from './demoPeople.json';

const env = { ...process.env, ...PYTHON_ENVIRONMENT, ...EXPO_ENVIRONMENT, BROWSER: 'none' };
// The development API has test logins, so other devices reach it only on request.
const apiHost = process.env.API_HOST ?? '127.0.0.1';
const dataDirectory = path.join(ROOT_DIRECTORY, 'output/dev');

if (!existsSync(PYTHON)) {
  console.error("The server's packages are missing. Run: poetry -C server install");
  process.exit(1);
}
for (const command of ['prepare', 'seed']) {
  if (spawnSync(PYTHON, ['-m', 'jornada_dev', command], { env, stdio: 'inherit' }).status !== 0) {
    process.exit(1);
  }
}
mkdirSync(dataDirectory, { recursive: true });
prepareWebAssets(__dirname);

const { result } = concurrently(
  [
    {
      name: 'api',
      env,
      command: `"${PYTHON}" -m uvicorn jornada_dev.api:app --host ${apiHost} --port ${API_PORT} --no-access-log --reload --reload-dir server/src --reload-dir dev/server`,
    },
    {
      name: 'worker',
      env,
      command: `"${PYTHON}" -m celery --quiet --app jornada_dev.worker worker --beat --schedule "${dataDirectory}/schedule" --concurrency 2`,
    },
    {
      name: 'metro',
      env,
      command: `npx expo start dev --port ${METRO_PORT} --dev-client --scheme jornada`,
    },
  ],
  { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);
result.catch(() => process.exit(1));

void waitForApi(`http://127.0.0.1:${API_PORT}`).then(() => {
  console.log(`
  Web app   http://localhost:${METRO_PORT}
  API       http://localhost:${API_PORT}
  Phone     npm run android, or npm run ios

  Test logins (one tap on the sign-in screen):
${demoPeople.map(person => `    ${person.email.padEnd(20)}${person.role}`).join('\n')}
  Any other address works too: the sign-in screen reads its code from the development mailbox.
`);
});
