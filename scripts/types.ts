// npm run types -- [domain] [server] [mobile] [service-worker]
import { existsSync } from 'node:fs';
import { EXPO_ENV } from './lib/expo';
import { fromRoot } from './lib/root';
import { Failure, main, runQuietly } from './lib/run';
import { runSteps, type Step } from './lib/steps';

const PROJECTS = new Map([
  ['mobile', 'mobile'],
  // With the scripts and benchmarks, which import most of it.
  ['server', '.'],
  ['domain', 'domain'],
  ['service-worker', 'scripts/service-worker'],
]);

// TypeScript 7 checks six times as fast. ESLint and the build still need the API of version 6.
const TSC = 'node_modules/typescript-native/bin/tsc';

function typeCheck(name: string): Step {
  const folder = PROJECTS.get(name);
  if (!folder) throw new Failure(`Choose from: ${[...PROJECTS.keys()].join(', ')}`);
  return { name: `types of ${name}`, command: [process.execPath, TSC, '--project', folder] };
}

/** Without these any text passes for an `href`. This command writes them with no dev server. */
async function writeRouteTypes() {
  const options = { cwd: fromRoot('mobile'), env: EXPO_ENV };
  const output = await runQuietly('expo', ['customize', 'tsconfig.json'], options);
  // It reports a failure only in words.
  if (!existsSync(fromRoot('mobile/.expo/types/router.d.ts')))
    throw new Failure(`${output}Expo wrote no types for the routes.`);
}

await main(async (chosen) => {
  const names = chosen.length > 0 ? chosen : [...PROJECTS.keys()];
  const steps = names.map(typeCheck);
  if (names.includes('mobile')) await writeRouteTypes();
  await runSteps(steps, 2);
});
