/** Writes the version and the libraries' licences that the About screen shows. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/screens/settings/about.json';

interface Manifest {
  version: string;
  license?: string;
  homepage?: string;
  repository?: string | { url: string };
  dependencies: Record<string, string>;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function readCopyright(directory: string): string | null {
  const fileName = readdirSync(directory).find(name => /^licen[cs]e/i.test(name));
  const text = fileName ? readFileSync(path.join(directory, fileName), 'utf8') : '';
  return text.match(/^Copyright (\(c\)|©|\d{4})[^<(\n]*/im)?.[0].trim() ?? null;
}

function getProjectUrl({ repository, homepage }: Manifest): string | undefined {
  const repositoryUrl = typeof repository === 'string' ? repository : repository?.url;
  const githubPath = repositoryUrl?.match(/(?:^|github(?:\.com)?[:/])([\w-]+\/[\w.-]+)/)?.[1];
  return githubPath ? `https://github.com/${githubPath.replace(/\.git$/, '')}` : homepage;
}

const { version, dependencies } = readManifest('.');
const libraries = Object.keys(dependencies).map(name => {
  const directory = path.join('node_modules', name);
  const manifest = readManifest(directory);
  return {
    name,
    license: manifest.license,
    copyright: readCopyright(directory),
    url: getProjectUrl(manifest),
  };
});
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ version, libraries }, null, 2)}\n`);
