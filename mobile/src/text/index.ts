import { createInstance } from 'i18next';

import { accounts } from './en/accounts';
import { attendance } from './en/attendance';
import { chat } from './en/chat';
import { common } from './en/common';
import { connection } from './en/connection';
import { dashboard } from './en/dashboard';
import { feed } from './en/feed';
import { frame } from './en/frame';
import { home } from './en/home';
import { more } from './en/more';
import { position } from './en/position';
import { shell } from './en/shell';
import { sites } from './en/sites';
import { tasks } from './en/tasks';
import { units } from './en/units';
import { validation } from './en/validation';

const en = {
  accounts,
  attendance,
  chat,
  common,
  connection,
  dashboard,
  feed,
  frame,
  home,
  more,
  position,
  shell,
  sites,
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
