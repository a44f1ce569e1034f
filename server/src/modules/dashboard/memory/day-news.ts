import type { DateRange } from '@allone/domain/calendar';
import type { Change } from '#platform/features/index';

/** These people's days may have changed, on these dates. */
export interface DayNews extends DateRange {
  people: readonly string[] | 'everyone';
}

const PREFIX = '/dashboard/days/';
/** Naming more people than this costs more than it saves. */
const MOST_NAMED = 500;

/** Tells every process after the commit. It travels as a stale path that no app is sent. */
export function announceDays(change: Change, { people, from, to }: DayNews) {
  const whose = people === 'everyone' || people.length > MOST_NAMED ? 'everyone' : people.join();
  change.markStale([], `${PREFIX}${from}/${to}/${whose}`);
}

export function readDayNews(path: string): DayNews | null {
  if (!path.startsWith(PREFIX)) return null;
  const [from = '', to = '', whose = ''] = path.slice(PREFIX.length).split('/');
  return { from, to, people: whose === 'everyone' ? whose : whose.split(',') };
}
