import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { t } from '@/text';
import { Row } from '@/ui/row';

export function HistoryRow() {
  return (
    <Row
      icon={CalendarCheck}
      tone="brand"
      title={t('attendance.history')}
      onPress={() => router.push('/attendance')}
    />
  );
}
