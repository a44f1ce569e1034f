import { useCompanyTime } from './use-company-time';

/** Times as short as they can be: the date only before today, and the year only before this one. */
export function useStamp() {
  const { today, dateOf, time, date, dateTime } = useCompanyTime();
  const isThisYear = (moment: string | number) => dateOf(moment).slice(0, 4) === today.slice(0, 4);
  return {
    /** `08:05` or `11 Jan`. */
    brief: (moment: string | number) =>
      dateOf(moment) === today ? time(moment) : date(moment, isThisYear(moment) ? 'short' : 'full'),
    /** `08:05` or `Mon 11 Jan, 08:05`. */
    exact: (moment: string | number) =>
      dateOf(moment) === today
        ? time(moment)
        : dateTime(moment, isThisYear(moment) ? 'weekday' : 'full'),
  };
}
