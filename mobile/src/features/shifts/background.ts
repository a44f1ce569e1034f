import { zoneFromOffsets } from '@allone/domain/calendar';
import { useEffect } from 'react';

import { scheduleReminders } from '@/platform/push';
import { useAccount } from '@/platform/session';
import { serverNow } from '@/platform/time';

import { remindersFor } from './reminders';
import { useMyDays } from './use-my-days';

/** Hands the coming shifts' reminders to the device, which fires them with the app closed. */
export function useShiftBackground() {
  const days = useMyDays().data?.items;
  const { zoneOffsets } = useAccount().company;

  useEffect(() => {
    if (!days) return;
    const shifts = days.flatMap((day) => day.shifts);
    void scheduleReminders(
      'shifts',
      remindersFor(shifts, zoneFromOffsets(zoneOffsets), serverNow()),
    );
  }, [days, zoneOffsets]);
}
