import { uniq } from 'es-toolkit';
import { fold } from './fold';

const MAX_TERM_LENGTH = 24;

// Thai and Lao, Burmese, Khmer, kana and Han: scripts that put no spaces between words.
const unspaced = String.raw`\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3041-\u30fa\u30fc-\u30ff\u3400-\u9fff\u{20000}-\u{2ffff}`;

/** Folded text cut into words, and into runs of a script without spaces. */
function piecesOf(text: string) {
  const piece = new RegExp(
    String.raw`([${unspaced}]+)|(?:(?![${unspaced}])[\p{L}\p{M}\p{N}])+`,
    'gu',
  );
  return [...fold(text).matchAll(piece)].map(([found, run]) => ({
    characters: [...found],
    isRun: run !== undefined,
  }));
}

function termsOf(text: string, pairsIn: (characters: string[]) => number) {
  const terms = piecesOf(text).flatMap(({ characters, isRun }) =>
    isRun
      ? Array.from({ length: pairsIn(characters) }, (_, at) =>
          characters.slice(at, at + 2).join(''),
        )
      : [characters.slice(0, MAX_TERM_LENGTH).join('')],
  );
  return uniq(terms);
}

/** What a text is indexed by. A run's last character stands alone, so that each begins a term. */
export function searchTerms(text: string): string[] {
  return termsOf(text, ({ length }) => length);
}

/** What somebody typed. A text matches when each of these begins one of its terms. */
export function queryTerms(query: string): string[] {
  return termsOf(query, ({ length }) => Math.max(1, length - 1));
}

/** The index's rule, for what is already in memory. An empty query matches everything. */
export function matchesQuery(text: string, query: string): boolean {
  const terms = searchTerms(text);
  return queryTerms(query).every((start) => terms.some((term) => term.startsWith(start)));
}
