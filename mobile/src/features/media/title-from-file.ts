const titleOf = (fileName = '') =>
  fileName
    .replace(/\.pdf$/i, '')
    .replaceAll('_', ' ')
    .trim();

/** A form's title once a PDF is chosen: the file's name, unless the person has typed their own. */
export function titleFromFile(title: string, chosen?: string, chosenBefore?: string): string {
  return title === '' || title === titleOf(chosenBefore) ? titleOf(chosen) : title;
}
