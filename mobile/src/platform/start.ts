import { once } from 'es-toolkit';

import { reportCrashes } from './crash-reports';
import { registerServiceWorker } from './device/service-worker';
import { followDevice } from './query/freshness';
import { persistQueries } from './query/persistence';
import { restoreSession } from './session';
import { connectWhileSignedIn } from './socket/connection';

/** Wires the platform's parts together and opens the saved session, if there is one. */
export const startPlatform = once(async () => {
  reportCrashes();
  followDevice();
  persistQueries();
  connectWhileSignedIn();
  registerServiceWorker();
  await restoreSession();
});
