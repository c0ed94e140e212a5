import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getTranslations } from './translations';

const SOURCE_DIRECTORY = path.resolve(__dirname, '..');

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function readSource() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(name => /\.tsx?$/.test(name) && !/\.test\.|locales/.test(name))
    .map(name => readFileSync(path.join(SOURCE_DIRECTORY, name), 'utf8'))
    .join('\n');
}

function listPlaceholders(text) {
  return [...text.matchAll(/\{\{(\w+)/g)].map(([, name]) => name).sort();
}

const english = new Map(flattenTexts(getTranslations('en')));
const spanish = new Map(flattenTexts(getTranslations('es')));

test('Spanish has every English key and no other', () => {
  expect([...spanish.keys()].sort()).toEqual([...english.keys()].sort());
});

test('each Spanish text has the placeholders of its English one', () => {
  const mismatchedKeys = [...english.keys()].filter(
    key =>
      String(listPlaceholders(english.get(key))) !== String(listPlaceholders(spanish.get(key))),
  );

  expect(mismatchedKeys).toEqual([]);
});

test('every key appears in the source, literally or as a template', () => {
  const source = readSource();
  const templates = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '[\\w.]+')}$`),
  );

  const unusedKeys = [...english.keys()]
    .map(key => key.replace(/_(zero|one|many|other)$/, ''))
    .filter(key => !source.includes(`'${key}'`) && !templates.some(template => template.test(key)));

  expect(unusedKeys).toEqual([]);
});
