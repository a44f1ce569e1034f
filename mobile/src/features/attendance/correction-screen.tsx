import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { NotLoaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { CorrectionForm } from './day/correction-form';
import { usePlaceParams } from './use-place-params';

export function CorrectionScreen() {
  const { userId, date } = usePlaceParams();
  const { recordId, missed, at } = useLocalSearchParams<{
    recordId?: string;
    missed?: string;
    at?: string;
  }>();
  const day = useApiQuery('GET /attendance/day', { query: { date, userId } });

  if (!day.data) {
    return (
      <Screen title={t('attendance.correction.request')} back="/attendance">
        <NotLoaded query={day} />
      </Screen>
    );
  }
  const isAttempt = (missed === 'in' || missed === 'out') && /^\d{13}$/.test(at ?? '');
  return (
    <CorrectionForm
      key={recordId}
      story={day.data}
      record={day.data.records.find(({ id }) => id === recordId)}
      attempt={isAttempt ? { direction: missed, at: Number(at) } : undefined}
    />
  );
}
