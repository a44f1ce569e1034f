import type { CalendarDate } from '@allone/domain/calendar';

/** The date in a link, if it is one. A link may hold anything, which could not be printed. */
export function linkedDate(text: string | undefined): CalendarDate | undefined {
  if (!text || !/^2\d{3}-\d\d-\d\d$/.test(text)) return undefined;
  return new Date(text).toJSON()?.startsWith(text) ? text : undefined;
}
