import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

parentPort?.on('message', () => {
  const database = new Sqlite(workerData as string, { fileMustExist: true });
  try {
    database.pragma('synchronous = FULL');
    database.pragma('wal_checkpoint(passive)');
  } finally {
    database.close();
  }
  parentPort?.postMessage('done');
});
