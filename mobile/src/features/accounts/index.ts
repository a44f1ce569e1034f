export { LeaveForSignIn } from './gate';
export { Requires } from './requires';
export { askToSignOut } from './sign-out';
