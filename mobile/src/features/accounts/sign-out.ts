import { countUnsentWork, signOut } from '@/platform/session';
import { t } from '@/text';
import { chooseAction } from '@/ui/overlay/ask';

export async function askToSignOut() {
  const count = countUnsentWork();
  const answer = await chooseAction({
    title: count > 0 ? t('accounts.unsentWarning', { count }) : t('accounts.signOutQuestion'),
    actions: [{ value: 'signOut', label: t('accounts.signOut'), danger: true }],
  });
  if (answer) await signOut();
}
