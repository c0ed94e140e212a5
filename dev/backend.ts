/** Starts a throwaway server for tests and benchmarks, on its own database, port and Redis namespace. */
import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '../scripts/webAssets';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export const PYTHON = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
export const PYTHON_ENVIRONMENT = { PYTHONPATH: path.join(ROOT_DIRECTORY, 'dev/server') };

export interface Backend {
  apiUrl: string;
  /** The variables with which a Python process reaches the same database and files. */
  environment: NodeJS.ProcessEnv;
  stop(): Promise<void>;
}

export interface BackendOptions {
  startsWorker?: boolean;
  apiProcessCount?: number;
  /** The Uvicorn application, for a test that wraps the development one. */
  application?: string;
  /** Starts from this PostgreSQL dump instead of an empty database. */
  dumpPath?: string;
  /** Further variables, such as `WEB_URL`, the allowed CORS origin. */
  environment?: Record<string, string>;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await promisify(server.close.bind(server))();
  return port;
}

export async function runDevelopmentCommand(
  command: string,
  environment: NodeJS.ProcessEnv,
  ...commandArguments: string[]
): Promise<void> {
  await promisify(execFile)(PYTHON, ['-m', 'jornada_dev', command, ...commandArguments], {
    env: environment,
  });
}

export async function waitForApi(apiUrl: string): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await fetch(`${apiUrl}/me`).catch(() => null))) {
    if (Date.now() > deadline) {
      throw new Error(
        `The API at ${apiUrl} did not answer within ${STARTUP_TIMEOUT_MS} ms. See output/logs.`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill();
    await once(child, 'exit');
  }
}

export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const {
    startsWorker = false,
    apiProcessCount = 1,
    application = 'jornada_dev.api:app',
  } = options;
  const name = `jornada_test_${randomUUID().slice(0, 8)}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql+psycopg://localhost');
  databaseUrl.pathname = name;
  const environment = {
    ...process.env,
    ...PYTHON_ENVIRONMENT,
    DATABASE_URL: databaseUrl.href,
    REDIS_NAMESPACE: name,
    DATA_DIRECTORY: path.join(ROOT_DIRECTORY, 'output', name),
    ...options.environment,
  };
  if (options.dumpPath) {
    await runDevelopmentCommand('restore', environment, options.dumpPath);
  }
  await runDevelopmentCommand('prepare', environment);

  const logDirectory = path.join(ROOT_DIRECTORY, 'output/logs');
  mkdirSync(logDirectory, { recursive: true });
  function startModule(logName: string, commandLine: string): ChildProcess {
    const log = openSync(path.join(logDirectory, `${logName}.log`), 'w');
    return spawn(PYTHON, ['-m', ...commandLine.split(' ')], {
      env: environment,
      stdio: ['ignore', log, log],
    });
  }

  const port = await findFreePort();
  // Clients close an idle connection before Uvicorn does, so that none reuses one as it closes.
  const children = [
    startModule(
      'api',
      `uvicorn ${application} --port ${port} --workers ${apiProcessCount} --no-access-log --timeout-keep-alive 75 --timeout-graceful-shutdown 2`,
    ),
  ];
  if (startsWorker) {
    children.push(
      startModule(
        'worker',
        'celery --app jornada_dev.worker worker --concurrency 2 --without-mingle --without-gossip',
      ),
    );
  }
  async function stop(): Promise<void> {
    await Promise.all(children.map(stopProcess));
    await runDevelopmentCommand('remove', environment);
  }

  const apiUrl = `http://127.0.0.1:${port}`;
  try {
    await waitForApi(apiUrl);
  } catch (error) {
    await stop();
    throw error;
  }
  return { apiUrl, environment, stop };
}
