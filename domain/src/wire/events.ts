import { z } from 'zod';
import type { ServerEventTable } from './definitions';
import { errorReply } from './fields';

export const commonServerEvents = {
  stale: {
    summary: 'What was fetched from paths that start with one of these has changed',
    payload: z.object({ paths: z.array(z.string()) }),
  },
  refused: {
    summary: 'An event from this socket was refused',
    payload: errorReply.extend({ event: z.string() }),
  },
} satisfies ServerEventTable;
