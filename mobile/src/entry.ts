import 'expo-router/entry';

import { loadSharedScriptOnDemand } from './platform/device/shared-script';
import { hearBrowserBackFirst } from './ui/browser-back';

loadSharedScriptOnDemand();
hearBrowserBackFirst();

// In a browser each route is a script of its own, and React waits 300 ms once it has shown a
// placeholder for one. Naming the routes that lead to Home puts them in the first script.
require.context('./app', true, /^\.\/(\(.+\)\/)?(_layout|index|sign-in)\.tsx$/);
