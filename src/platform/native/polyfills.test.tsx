import i18next from 'i18next';

jest.mock('expo', () => ({}));
jest.mock('expo-crypto', () => ({ getRandomValues: bytes => bytes.fill(7) }));

beforeAll(() => {
  // Hermes has none of these.
  delete globalThis.crypto;
  delete Intl.PluralRules;
  delete Intl.Locale;
  require('./polyfills');
});

it('lets uuid generate an ID', () => {
  expect(require('uuid').v4()).toBe('07070707-0707-4707-8707-070707070707');
});

it('chooses plural forms for a regional locale', async () => {
  await i18next.changeLanguage('es-MX');
  expect(i18next.t('common.entryCount', { count: 1 })).toBe('1 registro');
  expect(i18next.t('common.entryCount', { count: 2 })).toBe('2 registros');
});
