import platform from './001-platform';
import staff from './002-staff';
import accounts from './003-accounts';
import sites from './004-sites';
import attendance from './007-attendance';

/** In the order in which they run. A released migration is never edited: add another. */
export const migrations: Record<string, string> = {
  '001-platform': platform,
  '002-staff': staff,
  '003-accounts': accounts,
  '004-sites': sites,
  '007-attendance': attendance,
};
