import { z } from 'zod';
import { company } from '../company/contract';
import { abilities } from '../permissions';
import { slip, user } from '../staff/contract';
import { id, instant, listOf, requiredText, type RouteTable } from '../wire';

const password = z.string().min(1, 'Required').max(200, 'Use at most 200 characters');
export const newPassword = password.min(8, 'Use at least 8 characters');

export const device = z.object({
  /** Made up by the app at install, to tell this device from others. */
  id: requiredText(64),
  name: requiredText(100),
  platform: z.enum(['android', 'ios', 'web']),
});
export type Device = z.infer<typeof device>;

export const account = z.object({
  user,
  company,
  abilities: z.array(z.enum(abilities)),
  /** Lets the app show the server's time on a phone whose own clock is wrong. */
  serverTime: instant,
});
export type Account = z.infer<typeof account>;

const tokens = z.object({
  accessToken: z.string(),
  /** Left out for a browser, which gets it as an HttpOnly cookie. */
  refreshToken: z.string().optional(),
});

const refreshTokenBody = z.object({ refreshToken: z.string().max(1000).optional() });

export const passwordChange = z.object({ currentPassword: password, newPassword });

export const session = z.object({
  id,
  deviceName: z.string().nullable(),
  inBrowser: z.boolean(),
  /** Whether the caller is using it. */
  current: z.boolean(),
  createdAt: instant,
  /** To within the 15 minutes that an access token lasts. */
  lastUsedAt: instant,
});
export type Session = z.infer<typeof session>;

export const accountRoutes = {
  'POST /auth/login': {
    summary: 'Sign in with a company code, an employee code or e-mail, and a password',
    access: 'public',
    body: z.object({
      companyCode: requiredText(100),
      login: requiredText(254),
      password,
      device: device.optional(),
      /** Asks for the refresh token as a cookie that scripts cannot read. */
      cookie: z.boolean().optional(),
    }),
    reply: account.extend(tokens.shape),
  },
  'POST /auth/refresh': {
    summary: 'Swap the refresh token, from the body or the cookie, for new tokens',
    access: 'public',
    body: refreshTokenBody,
    reply: tokens,
  },
  'POST /auth/logout': {
    summary: 'End the session that the refresh token, the cookie or the bearer token belongs to',
    access: 'public',
    body: refreshTokenBody,
  },
  'POST /auth/change-password': {
    summary: 'Set a new password, which ends every other session',
    access: 'beforePasswordChange',
    body: passwordChange,
    reply: account,
  },
  'POST /auth/reverify': {
    summary: 'Enter the password again, for a token that can be used once within two minutes',
    body: z.object({ password }),
    reply: z.object({ reverifyToken: z.string(), expiresAt: instant }),
  },
  'GET /me': { summary: 'The caller, their company and what they may do', reply: account },
  'GET /sessions': { summary: "The caller's signed-in devices", reply: listOf(session) },
  'DELETE /sessions/:id': { summary: "Sign out one of the caller's devices" },
  'DELETE /sessions': { summary: "Sign out all of the caller's other devices" },
  'POST /users/:id/reset-password': {
    summary: "End somebody's sessions and give them a temporary password, shown only in this reply",
    access: 'administer',
    reply: slip,
  },
  'POST /users/slips': {
    summary:
      'New temporary passwords for everyone who has never signed in, or those of a department',
    access: 'administer',
    body: z.object({ departmentId: id.optional() }),
    reply: z.object({ slips: z.array(slip) }),
    perMinute: 20,
  },
} satisfies RouteTable;
