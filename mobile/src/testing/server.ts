import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

const program = join(__dirname, '../../../server/src/testing/remote-control.ts');

/** A process that runs the real server with one company. See `remote-control.ts`. */
export function forkServer() {
  const child = fork(program, { execArgv: ['--import', 'tsx'] });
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
    start: command('start'),
    close: command('close'),
    setClock: command('setClock'),
    addOffice: command('addOffice'),
    uploadImage: command('uploadImage'),
    hire: command('hire'),
    call: command('call'),
    async exit() {
      child.disconnect();
      await once(child, 'exit');
    },
  };
}
