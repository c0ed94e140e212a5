/** Usage: buildWeb.ts [project_directory] [output_directory]. Writes the web app, with its service worker. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { generateSW } from 'workbox-build';

import { EXPO_ENVIRONMENT, prepareWebAssets, ROOT_DIRECTORY } from './webAssets';

async function buildWeb(projectDirectory: string, outputDirectory: string): Promise<void> {
  prepareWebAssets(projectDirectory);
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory, projectDirectory],
    {
      stdio: 'inherit',
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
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

const [, , project = '.', output = 'dist'] = process.argv;
void buildWeb(path.resolve(ROOT_DIRECTORY, project), path.resolve(ROOT_DIRECTORY, project, output));
