/** Usage: buildWeb.ts [project_directory]. Writes the web app, with its service worker, to `dist`. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { generateSW } from 'workbox-build';

import { EXPO_ENVIRONMENT, prepareWebAssets, ROOT_DIRECTORY } from './webAssets';

async function buildWeb(projectDirectory: string): Promise<void> {
  const outputDirectory = path.join(projectDirectory, 'dist');
  prepareWebAssets(projectDirectory);
  execFileSync('npx', ['expo', 'export', projectDirectory, '--platform', 'web'], {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  await generateSW({
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: path.join(outputDirectory, 'service-worker.js'),
  });
}

void buildWeb(path.resolve(ROOT_DIRECTORY, process.argv[2] ?? '.'));
