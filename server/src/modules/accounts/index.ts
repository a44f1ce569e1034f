import { notificationSubjects } from '#modules/notifications/index';
import { write, type Feature } from '#platform/features/index';
import { changePassword } from './change-password';
import { presentAccount } from './present-account';
import { forgetIdleSessions, refreshSession } from './refresh-session';
import { passwordResets, reissueSlips, resetPassword } from './reset-password';
import { endOtherSessions, endOwnSession, listSessions } from './devices';
import { reverify } from './reverify';
import { signIn } from './sign-in';
import { signOut } from './sign-out';

export { resetAdminPassword } from './reset-password';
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
    'GET /sessions': listSessions,
    'DELETE /sessions/:id': write(endOwnSession),
    'DELETE /sessions': write(endOtherSessions),
    // Their replies hold passwords, so they are never saved for a repeat.
    'POST /users/:id/reset-password': (context, { params }) =>
      context.write((change) => resetPassword(change, params.id)),
    'POST /users/slips': reissueSlips,
  },
  provides: [notificationSubjects.provide(passwordResets)],
  sweeps: [forgetIdleSessions],
};
