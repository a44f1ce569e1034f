import { solids } from './theme/palette';

const grounds = Object.values(solids);

/** The first letters of a name's first and last words. */
export function initialsOf(name: string): string {
  const letters =
    name
      .normalize()
      .match(/[\p{L}\p{N}]\S*/gu)
      ?.map(([first]) => first) ?? [];
  const ends = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return ends.join('').toUpperCase();
}

/** The same name always gets the same colour. */
export function colorOf(name: string): string {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return grounds[sum % grounds.length] ?? solids.blue;
}
