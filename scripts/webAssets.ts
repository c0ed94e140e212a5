import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** Files that the browser loads by URL, outside Metro's bundle. */
const VENDOR_FILES = {
  'sqlite/index.mjs': '@sqlite.org/sqlite-wasm/dist/index.mjs',
  'sqlite/sqlite3.wasm': '@sqlite.org/sqlite-wasm/dist/sqlite3.wasm',
  'canvaskit.wasm': 'canvaskit-wasm/bin/full/canvaskit.wasm',
  'Ionicons.ttf': '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
  'inter/index.css': '@fontsource-variable/inter/index.css',
  'inter/files': '@fontsource-variable/inter/files',
};
const UNUSED_FONT_FILE = /(italic|opsz-normal|standard-normal)\.woff2$/;

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_NO_WEB_SETUP: '1',
};

/** Fills the `public` directory of the Metro project at `projectDirectory`. */
export function prepareWebAssets(projectDirectory: string): void {
  const publicDirectory = path.join(projectDirectory, 'public');
  if (projectDirectory !== ROOT_DIRECTORY) {
    rmSync(publicDirectory, { recursive: true, force: true });
    cpSync(path.join(ROOT_DIRECTORY, 'public'), publicDirectory, { recursive: true });
  }
  for (const [target, source] of Object.entries(VENDOR_FILES)) {
    cpSync(
      path.join(ROOT_DIRECTORY, 'node_modules', source),
      path.join(publicDirectory, 'vendor', target),
      {
        recursive: true,
        filter: sourcePath => !UNUSED_FONT_FILE.test(sourcePath),
      },
    );
  }
}
