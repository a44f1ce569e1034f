import platform from './001-platform';
import staff from './002-staff';
import accounts from './003-accounts';
import sites from './004-sites';
import media from './005-media';
import notifications from './006-notifications';
import search from './007-search';
import shifts from './008-shifts';
import attendance from './009-attendance';
import chat from './010-chat';
import comments from './011-comments';
import tasks from './012-tasks';
import feed from './013-feed';
import documents from './014-documents';
import library from './015-library';
import operations from './016-operations';
import staffHistory from './017-staff-history';
import listIndexes from './018-list-indexes';
import largeCompanies from './019-large-companies';

/** In the order in which they run. A released migration is never edited: add another. */
export const migrations: Record<string, string> = {
  '001-platform': platform,
  '002-staff': staff,
  '003-accounts': accounts,
  '004-sites': sites,
  '005-media': media,
  '006-notifications': notifications,
  '007-search': search,
  '008-shifts': shifts,
  '009-attendance': attendance,
  '010-chat': chat,
  '011-comments': comments,
  '012-tasks': tasks,
  '013-feed': feed,
  '014-documents': documents,
  '015-library': library,
  '016-operations': operations,
  '017-staff-history': staffHistory,
  '018-list-indexes': listIndexes,
  '019-large-companies': largeCompanies,
};
