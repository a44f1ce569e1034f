import { posix } from 'node:path';
import { mapValues, unescape } from 'es-toolkit';
import { strFromU8, strToU8, type Unzipped } from 'fflate';
import type { Merge } from './sheet';

// What a workbook shows and the reader leaves out: number formats and merged cells.

const WHOLE_NUMBER_CELL = /<c( [^<>]*)>(?:<f\b[^<>]*(?:\/>|>[^<>]*<\/f>))?<v>(\d+)(?:\.0)?<\/v>/g;

/** A place for a digit, or text that stands as it is. */
const FORMAT_PART = /"[^"<&]*"|\\[^<&]|[-+() 0#]/g;

/**
 * HR often keeps the code NV00417 as the number 417 in the format `"NV"00000`, so such cells are
 * turned into the text that the spreadsheet shows.
 */
export function withShownNumbers(files: Unzipped): Unzipped {
  const formats = digitFormatsByStyle(textOf(files, 'xl/styles.xml'));
  if (!formats.some(Boolean)) return files;

  const show = (cell: string, attributes: string, digits: string) => {
    const format = formats[Number(attribute(attributes, 's') ?? 0)];
    if (!format || (attribute(attributes, 't') ?? 'n') !== 'n') return cell;
    return `<c r="${attribute(attributes, 'r')}" t="str"><v>${formatted(digits, format)}</v>`;
  };
  return mapValues(files, (xml, name) =>
    String(name).startsWith('xl/worksheets/')
      ? strToU8(strFromU8(xml).replace(WHOLE_NUMBER_CELL, show))
      : xml,
  );
}

function digitFormatsByStyle(styles: string) {
  const formats = new Map<string | undefined, string[]>();
  for (const tag of tagsIn(styles, 'numFmt')) {
    const [code = ''] = (attribute(tag, 'formatCode') ?? '').split(';');
    const parts: string[] = code.match(FORMAT_PART) ?? [];
    const isPattern = code.length <= 60 && parts.join('') === code && parts.some(isDigitPlace);
    if (isPattern) formats.set(attribute(tag, 'numFmtId'), parts);
  }
  const cellStyles = styles.slice(styles.indexOf('<cellXfs'), styles.indexOf('</cellXfs>'));
  return tagsIn(cellStyles, 'xf').map((style) => formats.get(attribute(style, 'numFmtId')));
}

const isDigitPlace = (part: string) => part === '0' || part === '#';

/** Places fill from the right, and the first takes all the digits that remain. */
function formatted(number: string, format: string[]) {
  const digits = [...number];
  const firstPlace = format.findIndex(isDigitPlace);
  return format.reduceRight((shown, part, index) => {
    if (!isDigitPlace(part)) return part.replace(/^\\|"/g, '') + shown;
    const taken = digits.splice(index === firstPlace ? 0 : -1).join('');
    return (taken || part.replace('#', '')) + shown;
  }, '');
}

export function mergesIn(files: Unzipped, sheetName: string): Merge[] {
  const sheet = tagsIn(textOf(files, 'xl/workbook.xml'), 'sheet').find(
    (tag) => attribute(tag, 'name') === sheetName,
  );
  const link = tagsIn(textOf(files, 'xl/_rels/workbook.xml.rels'), 'Relationship').find(
    (tag) => attribute(tag, 'Id') === attribute(sheet ?? '', 'r:id'),
  );
  const path = posix.resolve('/xl', attribute(link ?? '', 'Target') ?? '').slice(1);

  const ranges = textOf(files, path).matchAll(/<mergeCell ref="([A-Z]{1,3})(\d+):[A-Z]+(\d+)"/g);
  return [...ranges].map(([, letters = '', top, bottom]) => ({
    position: [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1,
    top: Number(top),
    bottom: Number(bottom),
  }));
}

const textOf = (files: Unzipped, path: string) => strFromU8(files[path] ?? new Uint8Array());

const tagsIn = (xml: string, name: string): string[] =>
  xml.match(new RegExp(`<${name}\\b[^<>]*>`, 'g')) ?? [];

function attribute(tag: string, name: string) {
  const value = new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1];
  return value && unescape(value);
}
