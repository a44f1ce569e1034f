// Letters with a stroke or a ligature, which Unicode does not take apart.
const plainLetters: Record<string, string> = {
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ø: 'o',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};

/** Text without case or accents, for sorting and searching: "Đức" becomes "duc". */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[đðłøıßæœ]/g, (letter) => plainLetters[letter] ?? letter)
    .normalize('NFC');
}
