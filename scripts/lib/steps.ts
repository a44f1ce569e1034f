import { availableParallelism } from 'node:os';
import { Semaphore } from 'es-toolkit';
import { Failure, runQuietly, secondsSince } from './run';

export interface Step {
  name: string;
  command: [program: string, ...args: string[]];
}

/** Runs every step, side by side within the core count, and prints each one's output whole. */
export async function runSteps(steps: Step[], atOnce = availableParallelism()) {
  const slots = new Semaphore(atOnce);
  const failed: string[] = [];

  async function runStep({ name, command: [program, ...args] }: Step) {
    await slots.acquire();
    const startedAt = performance.now();
    try {
      const output = await runQuietly(program, args);
      console.log(`${output}✓ ${name} (${secondsSince(startedAt)})`);
    } catch (error) {
      if (!(error instanceof Failure)) throw error;
      console.log(`${error.message}\n✗ ${name} (${secondsSince(startedAt)})`);
      failed.push(name);
    } finally {
      slots.release();
    }
  }

  await Promise.all(steps.map(runStep));
  if (failed.length > 0) throw new Failure(`Failed: ${failed.join(', ')}`);
}
