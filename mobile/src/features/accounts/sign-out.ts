import { countUnsentWork, onSignOut, signOut } from '@/platform/session';
import { t } from '@/text';
import { chooseAction, dismissQuestions } from '@/ui/overlay/ask';

// What was typed in a question must not stay for whoever signs in next.
onSignOut(dismissQuestions);

export async function askToSignOut() {
  const count = countUnsentWork();
  const answer = await chooseAction({
    title: count > 0 ? t('accounts.unsentWarning', { count }) : t('accounts.signOutQuestion'),
    actions: [{ value: 'signOut', label: t('accounts.signOut'), danger: true }],
  });
  if (answer) await signOut();
}
