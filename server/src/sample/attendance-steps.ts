import { MINUTE, SECOND, type Instant } from '@allone/domain/calendar';
import type { Shift } from '@allone/domain/shifts';
import type { Site } from '@allone/domain/sites';
import {
  checkIn,
  checkOut,
  keepRefused,
  PunchRefused,
  requestCorrection,
} from '#modules/attendance/index';
import type { Writing } from '#platform/features/index';
import { chance } from './sample';

export interface Step {
  at: Instant;
  take(change: Writing): Promise<unknown>;
}

const DEGREES_PER_METRE = 1 / 111_195;

const excuses = [
  'I was at my place on time, but my phone was flat',
  'There was a long queue at the gate',
  'I met a supplier in the car park before I came in',
];

/** What one person does about one shift: mostly on time, now and then something else. */
export function stepsOf(fullName: string, shift: Shift, site: Site): Step[] {
  const roll = (topic: string) => chance(fullName, shift.startsAt, topic);
  const around = (instant: Instant, [least, most]: [number, number], topic: string) =>
    instant + Math.round((least + roll(topic) * (most - least)) * 60) * SECOND;
  const from = (metres: number, wifiName?: string) => ({
    body: {
      lat: site.lat + metres * DEGREES_PER_METRE,
      lng: site.lng,
      accuracyM: 6 + Math.round(roll('accuracy') * 20),
      wifiName,
    },
  });
  if (roll('absent') < 0.025) return [];

  const isLate = roll('late') < 0.08;
  const leaving = roll('leaving');
  const inAt = around(shift.startsAt, isLate ? [6, 35] : [-9, 4], 'in');
  const outAt = around(
    shift.endsAt,
    leaving < 0.03 ? [-60, -10] : leaving > 0.96 ? [25, 90] : [0, 5],
    'out',
  );
  const [wifiName] = site.wifiNames;
  const atSite = from(roll('spot') * site.radiusM * 0.6, roll('wifi') < 0.6 ? wifiName : undefined);
  const arrival = roll('doubtful') < 0.008 ? from(4000, wifiName) : atSite;

  const steps: Step[] = [
    {
      at: inAt,
      async take(change) {
        if (roll('refused') < 0.02)
          await tryFromOutside({ ...change, now: inAt - 3 * MINUTE }, from(site.radiusM + 140));
        return checkIn(change, arrival);
      },
    },
  ];
  if (isLate && roll('corrected') < 0.25) {
    const reason = excuses[Math.floor(roll('excuse') * excuses.length)] ?? '';
    const body = { checkInAt: shift.startsAt - 2 * MINUTE, reason };
    steps.push({ at: inAt + 20 * MINUTE, take: (change) => requestCorrection(change, { body }) });
  }
  if (roll('forgot') > 0.012) steps.push({ at: outAt, take: (change) => checkOut(change, atSite) });
  return steps;
}

async function tryFromOutside(change: Writing, input: Parameters<typeof checkIn>[1]) {
  await checkIn(change, input).catch(async (error: unknown) => {
    if (!(error instanceof PunchRefused)) throw error;
    await keepRefused(change, 'in', error);
  });
}
