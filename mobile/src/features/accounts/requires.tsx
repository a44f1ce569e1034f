import type { Ability } from '@allone/domain/permissions';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useCan } from '@/platform/session';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** Wraps a screen or layout that a link could open for somebody whose role does not include it. */
export function Requires({ ability, children }: { ability: Ability; children: ReactNode }) {
  if (useCan(ability)) return children;
  return (
    <Screen title={t('accounts.notAllowed')}>
      <EmptyState icon={Lock} message={t('accounts.notAllowedHelp')} />
    </Screen>
  );
}
