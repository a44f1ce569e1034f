import type { Feature } from '#platform/features/index';
import { changePassword } from './change-password';
import { presentAccount } from './present-account';
import { forgetIdleSessions, refreshSession } from './refresh-session';
import { reverify } from './reverify';
import { signIn } from './sign-in';
import { signOut } from './sign-out';

export { spendReverifyToken } from './reverify';
export { FIRST_GENERATION, startSession } from './start-session';

export const accountsFeature: Feature = {
  routes: {
    'POST /auth/login': signIn,
    'POST /auth/refresh': refreshSession,
    'POST /auth/logout': signOut,
    'POST /auth/change-password': changePassword,
    'POST /auth/reverify': reverify,
    'GET /me': (context) => presentAccount(context, context.actor.id),
  },
  sweeps: [forgetIdleSessions],
};
