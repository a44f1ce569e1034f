import { escapeRegExp, uniqBy } from 'es-toolkit';

/** Somebody whom a text names. The text itself stays plain, and holds `@` and the name. */
export interface Mention {
  userId: string;
  name: string;
}

export interface TextPart {
  text: string;
  mention?: Mention;
}

/** The text cut at its mentions. Where one name begins another, the longer one wins. */
export function splitMentions(text: string, mentions: readonly Mention[]): TextPart[] {
  if (mentions.length === 0) return [{ text }];
  const names = mentions.map(({ name }) => name).sort((a, b) => b.length - a.length);
  const pattern = new RegExp(`((?<!\\w)@(?:${names.map(escapeRegExp).join('|')})(?!\\w))`);
  return text
    .split(pattern)
    .map((part, index) => ({
      text: part,
      mention: index % 2 ? mentions.find(({ name }) => name === part.slice(1)) : undefined,
    }))
    .filter((part) => part.text !== '');
}

/** Those of the picked people whose names are still in the text. */
export function mentionsIn(text: string, picked: readonly Mention[]): Mention[] {
  const named = new Set(splitMentions(text, picked).map(({ mention }) => mention?.name));
  return uniqBy(picked, ({ userId }) => userId).filter(({ name }) => named.has(name));
}

/** Where an `@` has just been typed, or null. One inside an e-mail address does not count. */
export function typedAtSign(before: string, after: string): number | null {
  if (after.length !== before.length + 1) return null;
  let at = 0;
  while (at < before.length && before[at] === after[at]) at += 1;
  return after[at] === '@' && !/\w/.test(after[at - 1] ?? '') ? at : null;
}

/** Puts the names in place of the `@` at that position, or else at the end. */
export function insertMentions(text: string, at: number | null, mentions: readonly Mention[]) {
  const names = mentions.map(({ name }) => `@${name} `).join('');
  if (at !== null) return text.slice(0, at) + names + text.slice(at + 1);
  return text + (/\S$/.test(text) ? ' ' : '') + names;
}
