import { createInstance } from 'i18next';

import { accounts } from './en/accounts';
import { approvals } from './en/approvals';
import { attendance } from './en/attendance';
import { audit } from './en/audit';
import { chat } from './en/chat';
import { comments } from './en/comments';
import { common } from './en/common';
import { company } from './en/company';
import { connection } from './en/connection';
import { dashboard } from './en/dashboard';
import { documents } from './en/documents';
import { feed } from './en/feed';
import { frame } from './en/frame';
import { home } from './en/home';
import { library } from './en/library';
import { media } from './en/media';
import { more } from './en/more';
import { notifications } from './en/notifications';
import { operations } from './en/operations';
import { outbox } from './en/outbox';
import { position } from './en/position';
import { shell } from './en/shell';
import { shifts } from './en/shifts';
import { sites } from './en/sites';
import { staff } from './en/staff';
import { tasks } from './en/tasks';
import { units } from './en/units';
import { validation } from './en/validation';

const en = {
  accounts,
  approvals,
  attendance,
  audit,
  chat,
  comments,
  common,
  company,
  connection,
  dashboard,
  documents,
  feed,
  frame,
  home,
  library,
  media,
  more,
  notifications,
  operations,
  outbox,
  position,
  shell,
  shifts,
  sites,
  staff,
  tasks,
  units,
  validation,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules. For a bare language code i18next then picks `_one` for 1 and
// `_other` for the rest, which is English's rule; a language with more forms needs a polyfill.
const catalogue = createInstance({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React never reads text as markup, so escaping would show "&amp;" to people.
  interpolation: { escapeValue: false },
});
void catalogue.init();

export const t = catalogue.t;
