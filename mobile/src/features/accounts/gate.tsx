import { Redirect, useLocalSearchParams, useUnstableGlobalHref, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { useSession } from '@/platform/session';

const gates = { signedOut: '/sign-in', settingPassword: '/set-password' } as const;

function gateHref(phase: keyof typeof gates, next: string) {
  return { pathname: gates[phase], params: next === '/' ? {} : { next } };
}

/** Sends somebody to sign in, and remembers in the address where they were going. */
export function LeaveForSignIn() {
  const leftOnPurpose = useSession((session) => session.endReason === 'signed_out');
  const [wanted] = useState(useUnstableGlobalHref());
  return <Redirect href={gateHref('signedOut', leftOnPurpose ? '/' : wanted)} />;
}

/** Shows a step of signing in while the session is at that step, and otherwise moves on. */
export function Gate({ step, children }: { step: keyof typeof gates; children: ReactNode }) {
  const phase = useSession((session) => session.phase);
  const { next } = useLocalSearchParams();
  // Only a path inside the app, so that a link cannot lead through sign-in to another site.
  const destination = typeof next === 'string' && /^\/\w/.test(next) ? next : '/';

  if (phase === step || phase === 'restoring') return children;
  return (
    <Redirect href={phase === 'signedIn' ? (destination as Href) : gateHref(phase, destination)} />
  );
}
