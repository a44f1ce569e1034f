import { z } from 'zod';
import { requiredText, text, type RouteTable } from '../wire';
import { MAX_CRASH_MESSAGE, MAX_CRASH_STACK } from './crash-limits';

const crashReport = z.object({
  appVersion: requiredText(20),
  platform: z.enum(['android', 'ios', 'web']),
  message: text(MAX_CRASH_MESSAGE),
  stack: text(MAX_CRASH_STACK),
});
export type CrashReport = z.infer<typeof crashReport>;

export const operationRoutes = {
  'POST /crash-reports': {
    summary: "Tell the server's operator of an error that the app did not expect",
    access: 'beforePasswordChange',
    body: crashReport,
    perMinute: 10,
  },
} satisfies RouteTable;
