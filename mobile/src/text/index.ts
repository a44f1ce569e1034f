import { createInstance } from 'i18next';

import { common } from './en/common';
import { shell } from './en/shell';

const en = {
  common,
  shell,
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
