import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { connectionSettings, openPool } from '../database/postgres';
import type { SocketServer } from './realtime';

// Holds large events for half a minute. The lock is the one that migrations take.
const CREATE_TABLE = /* sql */ `
select pg_advisory_xact_lock(hashtext(current_schema()));
create unlogged table if not exists socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz default now(),
  payload bytea
)`;

/** Resolves once this process hears the others, with a function that detaches it again. */
export async function attachPostgresAdapter(
  io: SocketServer,
  url: string,
  onError: (error: Error) => void,
) {
  // One connection, so that events leave in order.
  const pool = openPool(url, onError, 1);
  await pool.query(CREATE_TABLE);
  const { rows } = await pool.query<{ schema: string }>('select current_schema() as schema');

  let attached = true;
  let onListening = () => {};
  const listening = new Promise<void>((resolve) => (onListening = resolve));

  // The adapter never gives a cut connection back, so a pool would run dry after some restarts.
  async function connect() {
    const client = new pg.Client(connectionSettings(url)).on('error', onError);
    const failure = await client.connect().then(
      () => null,
      (error: Error) => error,
    );
    if (!attached) {
      await client.end();
      // Any answer would make the adapter try again for ever.
      return new Promise<never>(() => {});
    }
    if (failure) throw failure;
    client.once('drain', onListening);
    return Object.assign(client, { release: () => void client.end() });
  }

  const connections = { query: pool.query.bind(pool), connect } as unknown as pg.Pool;
  // A channel belongs to the whole database, and a store to one schema of it.
  const channelPrefix = `allone ${rows[0]?.schema}`;
  io.adapter(createAdapter(connections, { channelPrefix, errorHandler: onError }));
  await listening;

  return async () => {
    attached = false;
    await io.sockets.adapter.close();
    // Waits behind whatever is still to be sent, which ending the pool would drop.
    await pool.query('select 1').catch(onError);
    await pool.end();
  };
}
