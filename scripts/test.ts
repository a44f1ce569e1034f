import { availableParallelism } from 'node:os';
import { ensureChromium } from './lib/chromium';
import { main, run } from './lib/run';
import { runSteps, type Step } from './lib/steps';

function script(name: string, ...args: string[]): Step {
  return { name, command: ['npm', 'run', name, '--', ...args] };
}

await main(async () => {
  await ensureChromium();

  // Longest first. Each step keeps about two cores busy.
  const steps = [
    script('build'),
    script('test:native', '--maxWorkers=2'),
    script('lint'),
    script('test:unit', '--maxWorkers=2'),
    script('types'),
    script('unused'),
    script('format', '--check'),
  ];
  await runSteps(steps, Math.ceil(availableParallelism() / 2));

  // The browser has the machine to itself, and is given the release build that users get.
  await run('npm', ['run', 'test:e2e']);
});
