import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const program = join(__dirname, '../../../server/src/testing/remote-control.ts');

/** The real server with one company. Its commands are those of `remote-control.ts`. */
export async function startServer({ sample = false } = {}) {
  const child = fork(program, sample ? ['--sample'] : [], { execArgv: ['--import', 'tsx'] });
  const waiting = new Map();
  child.on('message', ({ number, result, error }) => waiting.get(number)(result, error));

  const command =
    (name) =>
    (...args) =>
      new Promise((resolve, reject) => {
        const number = waiting.size;
        waiting.set(number, (result, error) =>
          error ? reject(new Error(error)) : resolve(result),
        );
        child.send({ number, name, args });
      });

  return {
    ...(await command('describe')()),
    setClock: command('setClock'),
    addOffice: command('addOffice'),
    uploadImage: command('uploadImage'),
    hire: command('hire'),
    call: command('call'),
    async close() {
      if (!child.connected) return;
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
