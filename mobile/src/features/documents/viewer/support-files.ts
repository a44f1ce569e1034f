import { fetchData } from 'pdfjs-dist/legacy/build/pdf.mjs';

type Assets = ReturnType<typeof require.context>;

// Without these, scanned pages and some Chinese, Japanese and Korean text are drawn blank.
const folders: Record<string, Assets> = {
  wasmUrl: require.context(
    '../../../../../node_modules/pdfjs-dist/wasm',
    false,
    /(jbig2|openjpeg)\.wasm$/,
  ),
  cMapUrl: require.context('../../../../../node_modules/pdfjs-dist/cmaps', false, /\.bcmap$/),
  standardFontDataUrl: require.context(
    '../../../../../node_modules/pdfjs-dist/standard_fonts',
    false,
    /(Symbol|Dingbats)\.pfb$/,
  ),
};

/** Gives pdf.js its decoders, character maps and fonts from the app's own bundle. */
export class SupportFiles {
  async fetch({ kind, filename }: { kind: string; filename: string }) {
    const url = folders[kind]?.<string>(`./${filename}`);
    if (!url) throw new Error(`${filename} is not bundled`);
    // Unlike `fetch`, this also reads the app's own files on a phone.
    return new Uint8Array((await fetchData(url, 'bytes')) as ArrayBuffer);
  }
}
