import type { CalendarDate } from '@allone/domain/calendar';

/** The date in a link, if it is one. */
export function linkedDate(text: string | undefined): CalendarDate | undefined {
  return text && /^2\d{3}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text))
    ? text
    : undefined;
}
