import { availableParallelism } from 'node:os';
import { ensureChromium } from './lib/chromium';
import { main, run } from './lib/run';
import { runSteps, type Step } from './lib/steps';

function script(name: string, ...args: string[]): Step {
  return { name: [name, ...args].join(' '), command: ['npm', 'run', name, '--', ...args] };
}

await main(async () => {
  await ensureChromium();

  // Longest first, so that no core waits at the end.
  await runSteps([
    script('build', 'web'),
    script('build', 'server'),
    script('lint'),
    script('types'),
  ]);

  const cores = availableParallelism();
  await runSteps([
    script('test:native', `--maxWorkers=${Math.ceil(cores / 2)}`),
    script('test:unit', `--maxWorkers=${cores}`),
    // These use the core that would wait for the native tests.
    script('format', '--check'),
    script('unused'),
  ]);

  // The browser has the machine to itself, and is given the release build that users get.
  await run('npm', ['run', 'test:e2e']);
});
