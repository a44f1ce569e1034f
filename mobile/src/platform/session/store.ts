import type { Account } from '@allone/domain/accounts';
import type { Ability } from '@allone/domain/permissions';
import { create } from 'zustand';

export type Phase = 'restoring' | 'signedOut' | 'settingPassword' | 'signedIn';

export type EndReason = 'signed_out' | 'unauthenticated' | 'account_disabled' | 'company_suspended';

export interface SavedSession {
  account: Account;
  /** How far the server's clock is ahead of this device's, in milliseconds. */
  clockSkew: number;
}

interface Session {
  phase: Phase;
  account: Account | null;
  clockSkew: number;
  /** Why the last session ended, for the sign-in screen. */
  endReason: EndReason | null;
  /** Of the last sign-in on this device. The server names no company to a stranger. */
  lastCompany: { code: string; name: string };
  /** Goes up whenever a session ends, so that slow work can tell that it has outlived its own. */
  number: number;
  /** The two secrets live in memory only. */
  accessToken: string | null;
  temporaryPassword: string | null;
}

export const useSession = create<Session>(() => ({
  phase: 'restoring',
  account: null,
  clockSkew: 0,
  endReason: null,
  lastCompany: { code: '', name: '' },
  number: 0,
  accessToken: null,
  temporaryPassword: null,
}));

export function currentSessionNumber(): number {
  return useSession.getState().number;
}

/** For code outside React. */
export function currentAccount(): Account | null {
  return useSession.getState().account;
}

/** The signed-in person, their company and their abilities. Only for screens behind sign-in. */
export function useAccount(): Account {
  const account = useSession((session) => session.account);
  if (!account) throw new Error('useAccount needs a signed-in person');
  return account;
}

export function useCan(ability: Ability): boolean {
  return useAccount().abilities.includes(ability);
}
