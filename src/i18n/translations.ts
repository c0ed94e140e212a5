import * as activity from './locales/activity';
import * as audio from './locales/audio';
import * as auth from './locales/auth';
import * as billing from './locales/billing';
import * as comments from './locales/comments';
import * as common from './locales/common';
import * as device from './locales/device';
import * as entries from './locales/entries';
import * as errors from './locales/errors';
import * as exports from './locales/exports';
import * as files from './locales/files';
import * as history from './locales/history';
import * as imports from './locales/imports';
import * as logbooks from './locales/logbooks';
import * as markup from './locales/markup';
import * as members from './locales/members';
import * as reports from './locales/reports';
import * as search from './locales/search';
import * as settings from './locales/settings';
import * as signatures from './locales/signatures';
import * as stock from './locales/stock';
import * as support from './locales/support';
import * as sync from './locales/sync';
import * as tags from './locales/tags';
import * as tasks from './locales/tasks';
import * as workspaces from './locales/workspaces';

const AREAS = {
  activity,
  audio,
  auth,
  billing,
  comments,
  common,
  device,
  entries,
  errors,
  exports,
  files,
  history,
  imports,
  logbooks,
  markup,
  members,
  reports,
  search,
  settings,
  signatures,
  stock,
  support,
  sync,
  tags,
  tasks,
  workspaces,
};

export type Translations = { [Area in keyof typeof AREAS]: (typeof AREAS)[Area]['en'] };

export function getTranslations(language: 'en' | 'es'): Translations {
  const entries = Object.entries(AREAS).map(([area, texts]) => [area, texts[language]]);
  return Object.fromEntries(entries) as Translations;
}
