/**
 * What Hermes lacks. An entry point imports this module first. Hermes itself has `TextEncoder` and
 * `String.prototype.normalize`, and importing `expo` installs `TextDecoder` and `URL`.
 */
import 'expo';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import { getRandomValues } from 'expo-crypto';

// The `uuid` package reads this global.
globalThis.crypto ??= { getRandomValues } as Crypto;
