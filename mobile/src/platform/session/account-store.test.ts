import { createAccountStore } from './account-store';
import { endSession, openSession } from './lifecycle';

const drafts = createAccountStore('drafts', { text: '' });
const signInAs = (id) =>
  openSession({ account: { user: { id }, company: { id: 'acme' } }, clockSkew: 0 });

afterEach(() => endSession('signed_out'));

test.each([
  ['unauthenticated', 'Unsent'],
  ['company_suspended', 'Unsent'],
  ['account_disabled', ''],
  ['signed_out', ''],
])(
  'after a session ends as %s, its owner finds "%s" and the next person nothing',
  async (reason, kept) => {
    await signInAs('lan');
    drafts.setState({ text: 'Unsent' });
    await endSession(reason);
    drafts.setState({ text: 'Written late' });

    await signInAs('minh');
    expect(drafts.getState().text).toBe('');
    await endSession('signed_out');

    await signInAs('lan');
    expect(drafts.getState().text).toBe(kept);
  },
);
