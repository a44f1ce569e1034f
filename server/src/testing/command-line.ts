import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

export const BUILT_PROGRAM = fileURLToPath(new URL('../../../dist/allone.js', import.meta.url));

/** Runs the built `allone` command in a process of its own. */
export function allone(env: Record<string, string>, ...args: string[]) {
  const child = spawn(process.execPath, [BUILT_PROGRAM, ...args], {
    env: { PATH: process.env.PATH, ...env },
  });
  const ended = Promise.all([once(child, 'close'), text(child.stdout), text(child.stderr)]).then(
    ([[exitCode], stdout, stderr]) => ({ exitCode: exitCode as number | null, stdout, stderr }),
  );
  return Object.assign(ended, { signal: (name: NodeJS.Signals) => void child.kill(name) });
}
