export { accountStorage } from './account-storage';
export { createAccountStore } from './account-store';
export { changePassword, restoreSession, signIn, signOut, type SignInDetails } from './actions';
export { countUnsentWork, onSignIn, onSignOut, reportUnsentWork } from './lifecycle';
export { currentAccount, useAccount, useCan, useSession, type EndReason } from './store';
