/** Why somebody is kept out, by error code. The app shows these messages as they are. */
export const accessRefusals = {
  company_not_found: { status: 404, message: 'Company not found' },
  company_suspended: { status: 403, message: "Your company's service is inactive" },
  wrong_credentials: { status: 401, message: 'Wrong user ID, e-mail or password' },
  account_disabled: { status: 403, message: 'Account disabled' },
  temporary_password_expired: {
    status: 403,
    message: 'This temporary password has expired. Ask HR for a new one',
  },
  unauthenticated: { status: 401, message: 'Sign in again' },
  password_change_required: { status: 403, message: 'Set a new password first' },
} as const;

export type AccessRefusal = keyof typeof accessRefusals;
