import { randomUUID } from 'node:crypto';
import type { Log } from '../log';
import { trackPeers, type Stamp } from './peers';
import { attachPostgresAdapter } from './postgres-adapter';
import type { Announcement, Realtime } from './realtime';

const BEAT_MS = 1000;

/** A notification holds 8,000 bytes. Larger batches go through a table, and can be overtaken. */
const BATCH_BYTES = 7000;

/**
 * Joins the other processes on this PostgreSQL. What is published in one turn of the event loop
 * travels together. Returns a function that leaves them.
 */
export async function startRelay(url: string, realtime: Realtime, log: Log) {
  const { io } = realtime;
  const detach = await attachPostgresAdapter(io, url, (error) =>
    log.warn({ err: error }, 'cannot pass events between servers'),
  );
  const peers = trackPeers();
  const sender = randomUUID();
  let published = 0;
  let batch: Announcement[] = [];
  let batchBytes = 0;

  function send(last?: true) {
    published += batch.length;
    io.serverSideEmit('relay', { sender, published, last } satisfies Stamp, batch);
    batch = [];
    batchBytes = 0;
  }

  realtime.relayThrough((announcement) => {
    const bytes = Buffer.byteLength(JSON.stringify(announcement));
    if (batch.length > 0 && batchBytes + bytes > BATCH_BYTES) send();
    if (batch.length === 0) setImmediate(() => batch.length > 0 && send());
    batch.push(announcement);
    batchBytes += bytes;
  });

  io.on('relay', (stamp: Stamp, announcements: Announcement[]) => {
    peers.heard(stamp, announcements.length);
    for (const announcement of announcements) realtime.deliver(announcement);
  });

  send();
  const beat = setInterval(() => {
    send();
    if (peers.missedAny()) realtime.reportGap();
  }, BEAT_MS).unref();

  return async () => {
    clearInterval(beat);
    realtime.relayThrough(undefined);
    send(true);
    await detach();
  };
}
