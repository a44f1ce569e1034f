import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { sum } from 'es-toolkit';
import { glob } from 'tinyglobby';

const COMPRESSIBLE = '**/*.{html,js,mjs,css,json,svg,ico,ttf,wasm,webmanifest}';

async function compressFile(file: string) {
  const content = await readFile(file);
  const gzipped = await promisify(gzip)(content, { level: constants.Z_BEST_COMPRESSION });
  await writeFile(`${file}.gz`, gzipped);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
}

/** Puts a .br and a .gz copy beside each file, for the server to send as they are. */
export async function compressFolder(folder: string) {
  const files = await glob(COMPRESSIBLE, { cwd: folder, absolute: true });
  await Promise.all(files.map(compressFile));
}

/** The compressed size of the scripts that the page needs for sign-in and Home. */
export async function firstScreenKilobytes(folder: string, extension: 'br' | 'gz') {
  const page = await readFile(path.join(folder, 'index.html'), 'utf8');
  const sizes = [...page.matchAll(/<script src="([^"]+)"/g)].map(
    async ([, script]) => (await stat(path.join(folder, `${script}.${extension}`))).size,
  );
  return Math.round(sum(await Promise.all(sizes)) / 1000);
}
