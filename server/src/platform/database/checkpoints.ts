import type { Worker } from 'node:worker_threads';
import type Sqlite from 'better-sqlite3';
import { attempt, noop } from 'es-toolkit';
import { startWorker } from '../start-worker';

// In pages of 4 kB. With a long log, a page that changes often is copied only once.
const LONG_LOG = 8000;
const SMALL_REST = 400;

interface LogState {
  log: number;
  checkpointed: number;
}

/**
 * Copies SQLite's log into the main file. That can take a tenth of a second, so a thread does it
 * while writes go on. The writer copies only the last few pages, after which the log starts anew.
 * A copy that fails loses nothing: the log stays, and a later commit tries again.
 */
export function createCheckpointer(writing: Sqlite.Database) {
  // SQLite's own checkpoint steps in only if the thread cannot keep up.
  writing.pragma(`wal_autocheckpoint = ${2 * LONG_LOG}`);
  const logState = writing.prepare<[], LogState>('pragma wal_checkpoint(noop)');
  let thread: Worker | undefined;
  let copying = false;

  function startThread() {
    const started = startWorker('checkpoint', import.meta.url, { workerData: writing.name });
    started.on('error', noop);
    started.on('message', () => (copying = false));
    started.on('exit', () => {
      thread = undefined;
      copying = false;
    });
    return started;
  }

  function copyIfLong() {
    const state = logState.get();
    if (!state || state.log < LONG_LOG) return;
    if (state.log - state.checkpointed <= SMALL_REST) {
      writing.pragma('wal_checkpoint(passive)');
    } else {
      copying = true;
      (thread ??= startThread()).postMessage('copy');
    }
  }

  return {
    afterCommit: () => void (copying || attempt(copyIfLong)),
    stop: async () => void (await thread?.terminate()),
  };
}
