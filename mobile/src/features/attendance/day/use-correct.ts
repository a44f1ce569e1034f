import type { DayStory } from '@allone/domain/attendance';
import { router } from 'expo-router';

import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { chooseAction } from '@/ui/overlay/ask';

import { useSpan } from '../use-span';

const MISSING = 'missing';

/** Opens the correction form, after asking which record it is about. */
export function useCorrect({ person, date, records }: DayStory) {
  const { recordSpan } = useSpan();
  const { time } = useCompanyTime();

  return async () => {
    const actions = [
      ...records.map((record) => ({
        value: record.id,
        label: record.flags.includes('missing_check_out')
          ? t('attendance.correction.addCheckOut', { time: time(record.checkInAt) })
          : t('attendance.correction.change', { span: recordSpan(record) }),
      })),
      { value: MISSING, label: t('attendance.correction.addMissing') },
    ];
    const chosen = records.length > 0 ? await chooseAction({ actions }) : MISSING;
    if (chosen === null) return;
    const params = { userId: person.id, date, ...(chosen !== MISSING && { recordId: chosen }) };
    router.push({ pathname: '/attendance/correction', params });
  };
}
