/** Builds the release bundles of both phones as Gradle and Xcode do, into `output/native`. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from './webAssets';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output', 'native');
const FORBIDDEN_MODULE_PATTERN = /^(dev|test|e2e|src\/platform\/web)\//;
const HERMES_COMPILER = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

/** Returns the paths of the bundle's modules, relative to the project's root. */
function listModules(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map(source => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''));
}

function requireReleaseModules(modules: string[]): void {
  if (!modules.includes('src/App.tsx')) {
    throw new Error('The source map does not list src/App.tsx, so its paths cannot be checked.');
  }
  const forbiddenModules = modules.filter(module => FORBIDDEN_MODULE_PATTERN.test(module));
  if (forbiddenModules.length > 0) {
    throw new Error(`The release bundle must not contain ${forbiddenModules.join(', ')}.`);
  }
}

function buildBundle(platform: 'ios' | 'android'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runCommand('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--entry-file=index.ts',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const modules = listModules(sourceMapPath);
  requireReleaseModules(modules);
  runCommand(HERMES_COMPILER, ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath]);
  const megabytes = (fs.statSync(bytecodePath).size / 1024 / 1024).toFixed(1);
  console.log(`${platform}: ${modules.length} modules, ${megabytes} MB of Hermes bytecode`);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');
