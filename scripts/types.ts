// npm run types -- [domain] [server] [mobile] [tooling] [service-worker]
import { Failure, main } from './lib/run';
import { runSteps, type Step } from './lib/steps';

const PROJECTS = new Map([
  ['mobile', 'mobile'],
  ['server', 'server'],
  ['tooling', '.'],
  ['domain', 'domain'],
  ['service-worker', 'scripts/service-worker'],
]);

function typeCheck(name: string): Step {
  const folder = PROJECTS.get(name);
  if (!folder) throw new Failure(`Choose from: ${[...PROJECTS.keys()].join(', ')}`);
  const cache = ['--incremental', '--tsBuildInfoFile', `.cache/tsc/${name}.tsbuildinfo`];
  return { name: `types of ${name}`, command: ['tsc', '--noEmit', '--project', folder, ...cache] };
}

await main((names) =>
  runSteps((names.length > 0 ? names : [...PROJECTS.keys()]).map(typeCheck), 2),
);
