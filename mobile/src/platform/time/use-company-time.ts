import {
  dateIn,
  timeIn,
  wallClockIn,
  zoneFromOffsets,
  type Instant,
  type Zone,
  type ZoneOffset,
} from '@allone/domain/calendar';
import { memoize } from 'es-toolkit';

import { useAccount } from '../session/store';
import { useClock } from './clock';
import { formatDate, type DateStyle } from './formats';

/** Epoch milliseconds, or ISO 8601 as it comes from the server. */
type Moment = Instant | string;

const instantOf = (moment: Moment) => (typeof moment === 'string' ? Date.parse(moment) : moment);

/** Today, and instants as the company's clocks show them. The device's zone plays no part. */
export function useCompanyTime() {
  const formats = formatsOf(useAccount().company.zoneOffsets);
  const today = useClock((now) => formats.dateOf(now));
  return { today, ...formats };
}

// Every row of a list asks.
const formatsOf = memoize((offsets: ZoneOffset[]) => formatsIn(zoneFromOffsets(offsets)));

function formatsIn(zone: Zone) {
  const dateOf = (moment: Moment) => dateIn(zone, instantOf(moment));
  const time = (moment: Moment) => timeIn(zone, instantOf(moment));
  const date = (moment: Moment, style?: DateStyle) => formatDate(dateOf(moment), style);
  return {
    zone,
    /** `2027-01-11`. */
    dateOf,
    /** `08:05`. */
    time,
    /** `22:00–06:00`. */
    span: (from: Moment, to: Moment) => `${time(from)}–${time(to)}`,
    /** `08:05:01`. */
    timeWithSeconds: (moment: Moment) => wallClockIn(zone, instantOf(moment)).slice(11),
    date,
    dateTime: (moment: Moment, style?: DateStyle) => `${date(moment, style)}, ${time(moment)}`,
  };
}
