import { find } from 'linkifyjs';

const SAFE_SCHEME = /^(https?|mailto):/i;

/** The web and e-mail addresses in a text. `RichText` loads this when it first needs it. */
export function findLinks(text: string) {
  return find(text, { defaultProtocol: 'https' }).filter(({ href }) => SAFE_SCHEME.test(href));
}
