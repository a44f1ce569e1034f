/** A phone's disk takes 255 bytes a name, and a character can take four. */
const MOST_CHARACTERS = 60;
const KEPT_ENDING = 12;

/** Besides what no disk takes, `[ ] ^`: they stay unescaped in the URI, which Android then rejects. */
const UNSAFE = /^\.+|[/\\:*?"<>|#%[\]^]/g;

/** A name under which a phone can save a file, with its extension kept. */
export function plainFileName(name: string) {
  const characters = [...name.replace(UNSAFE, '_')];
  const excess = characters.length - MOST_CHARACTERS;
  if (excess > 0) characters.splice(MOST_CHARACTERS - KEPT_ENDING, excess);
  return characters.join('');
}
