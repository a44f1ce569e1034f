import { attempt } from 'es-toolkit';

/** EXIF starts with one of these, whichever format carries it: little-endian, then big-endian. */
const EXIF_STARTS = /II\*\0|MM\0\*/g;
/** A photo and its previews have a few between them. */
const MOST_EXIF_BLOCKS = 16;
const MOST_GPS_ENTRIES = 64;
const LONGEST_GPS_VALUE = 1024;
const GPS_DIRECTORY_TAG = 0x8825;
const ENTRY_BYTES = 12;
/** The bytes of one value, by EXIF's number for its type. */
const VALUE_BYTES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8];

const XMP_COORDINATE = /(:GPS\w{0,12}itude(?:=["']|>))([-+\d.,/NSEW]{1,40})/gi;

const PNG_SIGNATURE_BYTES = 8;
const PNG_CAMERA_CHUNK = /^(eXIf|(tE|zT|iT)Xt(XML:com\.adobe\.xmp|Raw profile type|exif:GPS))/;

/**
 * A copy of a photo without the position in its EXIF and XMP. It is overwritten where it lies, so
 * nothing moves, no pixel changes, and formats that we cannot decode, such as HEIC, work too.
 */
export function blankLocation(photo: Buffer, contentType: string) {
  if (/png$/.test(contentType)) return withoutCameraChunks(photo);

  const text = photo.toString('latin1');
  const copy = Buffer.from(text.replace(XMP_COORDINATE, blankCoordinate), 'latin1');

  let blocks = 0;
  for (const { index } of text.matchAll(EXIF_STARTS)) {
    if (++blocks > MOST_EXIF_BLOCKS) break;
    // Pixels can look like such a start by chance. Reading on from there runs off the end.
    attempt(() => blankGpsDirectory(copy.subarray(index)));
  }
  return copy;
}

const blankCoordinate = (_: string, name: string, value: string) => name + ' '.repeat(value.length);

function blankGpsDirectory(exif: Buffer) {
  const view = new DataView(exif.buffer, exif.byteOffset, exif.length);
  const littleEndian = exif.toString('latin1', 0, 2) === 'II';
  const short = (at: number) => view.getUint16(at, littleEndian);
  const long = (at: number) => view.getUint32(at, littleEndian);
  const entriesOf = (directory: number) =>
    Array.from({ length: short(directory) }, (_, index) => directory + 2 + index * ENTRY_BYTES);

  const pointer = entriesOf(long(4)).find(
    (entry) => short(entry) === GPS_DIRECTORY_TAG && long(entry + 4) === 1,
  );
  if (pointer === undefined) return;
  const directory = long(pointer + 8);

  for (const entry of entriesOf(directory).slice(0, MOST_GPS_ENTRIES)) {
    const length = (VALUE_BYTES[short(entry + 2)] ?? 0) * long(entry + 4);
    const value = exif.subarray(long(entry + 8)).subarray(0, Math.min(length, LONGEST_GPS_VALUE));
    // Up to four bytes lie in the entry itself.
    if (length > 4) value.fill(0);
    exif.subarray(entry, entry + ENTRY_BYTES).fill(0);
  }
  view.setUint16(directory, 0);
}

/** A PNG may compress its EXIF and XMP, so they go whole. A chunk is length, type, data, checksum. */
function withoutCameraChunks(png: Buffer) {
  const copy = Buffer.from(png);
  let kept = PNG_SIGNATURE_BYTES;
  for (let start = kept, end; start < png.length; start = end) {
    end = start + 4 > png.length ? png.length : start + png.readUInt32BE(start) + 12;
    if (PNG_CAMERA_CHUNK.test(png.toString('latin1', start + 4, start + 32))) continue;
    kept += png.copy(copy, kept, start, end);
  }
  return copy.subarray(0, kept);
}
