import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { extract, pack } from 'tar-stream';
import { OperatorError } from '../errors';

/** The last entry: a SHA-256 of every name and byte before it. */
const CHECKSUM = 'checksum';

/** Each chunk is a trip to another thread and back, so Node's small ones are slow. */
const CHUNK_BYTES = 512 * 1024;

export const readInChunks = (file: string) =>
  createReadStream(file, { highWaterMark: CHUNK_BYTES });

export interface Entry {
  name: string;
  size: number;
  content: AsyncIterable<Buffer> | Iterable<Buffer>;
}

export function entryOf(name: string, bytes: Buffer): Entry {
  return { name, size: bytes.length, content: [bytes] };
}

function createChecksum() {
  const hash = createHash('sha256');
  return {
    async *passing({ name, size, content }: Entry) {
      hash.update(`${name} ${size}\n`);
      for await (const chunk of content) {
        hash.update(chunk);
        yield chunk;
      }
    },
    value: () => hash.digest('hex'),
  };
}

/** Writes a gzipped tar, readable only by its owner. Resolves once it is on the disk. */
export async function writeArchive(file: string, entries: AsyncIterable<Entry>) {
  const tar = pack();
  const checksum = createChecksum();

  async function fill() {
    for await (const entry of entries) {
      const { name, size } = entry;
      await pipeline(
        Readable.from(checksum.passing(entry)),
        tar.entry({ name, size, mode: 0o600 }),
      );
    }
    tar.entry({ name: CHECKSUM, mode: 0o600 }, checksum.value());
    tar.finalize();
  }

  fill().catch((error: Error) => tar.destroy(error));
  await pipeline(
    tar,
    createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES }),
    createWriteStream(file, { mode: 0o600, flush: true }),
  );
}

/**
 * Hands over each entry in turn, and fails at the end unless the archive is whole and unchanged.
 * What `take` leaves unread of an entry is skipped.
 */
export async function readArchive(
  file: string,
  onBytes: (count: number) => void,
  take: (entry: Entry) => Promise<void>,
) {
  const tar = extract();
  const checksum = createChecksum();
  let stated: string | undefined;

  async function empty() {
    for await (const stream of tar) {
      const { name, size = 0 } = stream.header;
      const chunks = stream as AsyncIterable<Buffer>;
      if (stated !== undefined) throw damaged(file, 'it goes on after its checksum');
      if (name === CHECKSUM) {
        stated = (await bytesOf(chunks)).toString();
        continue;
      }
      const content = checksum.passing({ name, size, content: chunks });
      await take({ name, size, content });
      while (!(await content.next()).done);
    }
  }

  const gunzip = createGunzip({ chunkSize: CHUNK_BYTES });
  const source = readInChunks(file).on('data', (chunk) => onBytes(chunk.length));
  await Promise.all([pipeline(source, gunzip, tar), empty()]).catch(
    (error: NodeJS.ErrnoException) => {
      const unreadable =
        error.code?.startsWith('Z_') || /tar header|end of data/i.test(error.message);
      throw unreadable ? damaged(file, error.message) : error;
    },
  );
  if (stated !== checksum.value()) throw damaged(file, 'its checksum does not match');
}

export async function bytesOf(content: Entry['content']) {
  const chunks = [];
  for await (const chunk of content) chunks.push(chunk);
  return Buffer.concat(chunks);
}

export function damaged(file: string, reason: string) {
  return new OperatorError(`${file} is damaged, or is not an AllOne backup: ${reason}`);
}
