/** Follows docs/deployment.md on loopback: the production entry points, SMTP and the release web build. */
import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, openSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { startWebServer } from './webServer';
import {
  findFreePort,
  PYTHON,
  PYTHON_ENVIRONMENT,
  runDevelopmentCommand,
  stopProcess,
  waitForApi,
} from '../../dev/backend';
import { ROOT_DIRECTORY } from '../../scripts/webAssets';

/** `PRODUCTION_PYTHON` names the interpreter of an environment that has the built wheel installed. */
const PRODUCTION_PYTHON = process.env.PRODUCTION_PYTHON ?? PYTHON;

export async function startProductionServer() {
  const name = `jornada_test_${randomUUID().slice(0, 8)}`;
  const directory = path.join(ROOT_DIRECTORY, 'output', name);
  const webDirectory = path.join(directory, 'web');
  const [apiPort, webPort, smtpPort] = await Promise.all([1, 2, 3].map(findFreePort));
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const webUrl = `http://127.0.0.1:${webPort}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  databaseUrl.pathname = name;
  const environment = {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.REDIS_URL ?? 'redis://localhost:6379',
    REDIS_NAMESPACE: name,
    SECRET_KEY: randomUUID(),
    WEB_URL: webUrl,
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpPort),
    MAIL_FROM: 'Jornada <jornada@example.com>',
    SUPPORT_EMAIL: 'support@example.com',
    MEDIA_DIRECTORY: path.join(directory, 'files'),
  };
  const toolEnvironment = { ...environment, ...PYTHON_ENVIRONMENT, DATA_DIRECTORY: directory };
  mkdirSync(directory, { recursive: true });
  await runDevelopmentCommand('prepare', toolEnvironment);

  const log = openSync(path.join(ROOT_DIRECTORY, 'output/logs/production.log'), 'w');
  const children = [
    [PYTHON, `aiosmtpd -n -l 127.0.0.1:${smtpPort} -c aiosmtpd.handlers.Mailbox mailbox`],
    [PRODUCTION_PYTHON, `uvicorn jornada.production.api:app --port ${apiPort} --ws-max-size 4096`],
    [PRODUCTION_PYTHON, 'celery --app jornada.production.worker worker --concurrency 1'],
  ].map(([python, commandLine]) =>
    spawn(python, ['-m', ...commandLine.split(' ')], {
      cwd: directory,
      env: environment,
      stdio: ['ignore', log, log],
    }),
  );
  let webServer;
  async function stop() {
    webServer?.stop();
    await Promise.all(children.map(stopProcess));
    await runDevelopmentCommand('remove', toolEnvironment);
  }

  try {
    await promisify(execFile)('npm', ['run', 'build:web', '--', '.', webDirectory], {
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_WEB_URL: webUrl },
    });
    webServer = await startWebServer(webDirectory, webPort);
    await waitForApi(apiUrl);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    webUrl,
    stop,
    readScripts: () => readFiles(path.join(webDirectory, '_expo/static/js/web')),
    readEmails: () => readFiles(path.join(directory, 'mailbox/new')),
  };
}

function readFiles(directory: string): string {
  return readdirSync(directory)
    .map(fileName => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n');
}
