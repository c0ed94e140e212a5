import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|test|e2e)/',
  message: 'The release must work with dev/ and the tests deleted.',
};
const PLATFORM_ADAPTERS = {
  regex: 'platform/(native|web)/',
  message: 'Only an entry point chooses adapters. Call usePlatform().',
};
const NATIVE_MODULES = {
  group: [
    '@bam.tech/*',
    '@notifee/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    'expo-crypto',
    'expo-file-system',
    'react-native-background-fetch',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-share',
    'react-native-sqlite-storage',
  ],
  message: 'Only src/platform/native may import a native-only module.',
};
const REACT = {
  regex: '^react($|-native|-i18next)',
  message: 'This layer also runs in Node, without React.',
};
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'indexedDB',
  'crypto',
  'structuredClone',
];

function forbidLayers(...layers) {
  return {
    regex: `\\.\\./(${layers.join('|')})(/|$)`,
    message: 'Imports point from screens towards the database.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const SHARED_PATTERNS = [DEVELOPMENT_CODE, PLATFORM_ADAPTERS, NATIVE_MODULES];
const UI_LAYERS = ['screens', 'components', 'hooks', 'navigation'];

export default defineConfig(
  globalIgnores([
    'android',
    'ios',
    'server',
    '**/dist',
    '**/output',
    '**/.expo',
    'public/vendor',
    'dev/public',
    'src/api/schema.d.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'react-hooks': reactHooks },
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.js', 'test/**', ...TEST_FILES],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  restrictImports(['src/**'], SHARED_PATTERNS),
  restrictImports(['index*.ts', 'src/platform/native/**'], [DEVELOPMENT_CODE]),
  restrictImports(
    ['src/{sync,usecases}/**'],
    [...SHARED_PATTERNS, REACT, forbidLayers(...UI_LAYERS)],
  ),
  restrictImports(
    ['src/repositories/**'],
    [...SHARED_PATTERNS, REACT, forbidLayers(...UI_LAYERS, 'usecases', 'sync')],
  ),
  restrictImports(
    ['src/database/**'],
    [...SHARED_PATTERNS, REACT, forbidLayers(...UI_LAYERS, 'usecases', 'sync', 'repositories')],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      ...SHARED_PATTERNS,
      REACT,
      forbidLayers(...UI_LAYERS, 'usecases', 'sync', 'repositories', 'database'),
    ],
  ),
  {
    files: ['src/**'],
    ignores: ['src/platform/web/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', ...BROWSER_GLOBALS],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Property[key.name=/^(cursor|outline|transition.*|userSelect|whiteSpace|wordBreak|overflow[XY]|grid[A-Z].*)$/][value.type="Literal"]',
          message: 'This style exists only in browsers.',
        },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
          message: 'Hermes lacks this method.',
        },
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name=/^(ListFormat|RelativeTimeFormat|DisplayNames|Segmenter|Locale|supportedValuesOf)$/]',
          message: 'Hermes lacks this part of Intl.',
        },
      ],
    },
  },
  {
    files: ['src/{screens,components}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Alert', message: 'Call requestConfirmation or showToast.' },
      ],
    },
  },
);
