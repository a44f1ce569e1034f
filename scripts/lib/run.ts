import type { ChildProcess, SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import spawn from 'cross-spawn';
import { ROOT } from './root';

/** A failure whose cause is already on the screen or in its message, so it needs no stack. */
export class Failure extends Error {}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const running = new Set<ChildProcess>();
let interrupted = false;

function stopRunning() {
  interrupted = true;
  for (const child of running) child.kill('SIGTERM');
}

/** Starts a program in the repository's root. A signal that stops this script stops it too. */
export function start(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  if (interrupted) throw new Failure('Interrupted.');
  const child = spawn(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  if (running.size === 0) for (const signal of STOP_SIGNALS) process.on(signal, stopRunning);
  running.add(child);
  child.once('close', () => {
    running.delete(child);
    if (running.size === 0) for (const signal of STOP_SIGNALS) process.off(signal, stopRunning);
  });
  return child;
}

export async function succeeded(child: ChildProcess): Promise<boolean> {
  const [exitCode] = await once(child, 'close');
  return exitCode === 0;
}

export async function stop(child: ChildProcess, signal: NodeJS.Signals = 'SIGTERM') {
  if (!running.has(child)) return;
  child.kill(signal);
  await once(child, 'close');
}

export async function run(command: string, args: string[], options: SpawnOptions = {}) {
  if (!(await succeeded(start(command, args, options)))) throw new Failure(`${command} failed.`);
}

/** Runs a program and returns what it printed, which is shown only if it fails. */
export async function runQuietly(command: string, args: string[], options: SpawnOptions = {}) {
  const child = start(command, args, { ...options, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  if (!(await succeeded(child))) throw new Failure(`${output}\n${command} failed.`);
  return output;
}

/** The body of a script: gets the command line, and turns a Failure into exit code 1. */
export async function main(script: (args: string[]) => Promise<void>) {
  try {
    await script(process.argv.slice(2));
  } catch (error) {
    if (!(error instanceof Failure)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}

export function secondsSince(startedAt: number): string {
  return `${((performance.now() - startedAt) / 1000).toFixed(1)} s`;
}
