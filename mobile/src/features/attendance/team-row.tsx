import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { t } from '@/text';
import { Row } from '@/ui/row';

export function TeamRow() {
  return (
    <Row
      icon={Users}
      tone="info"
      title={t('attendance.teamToday')}
      onPress={() => router.push('/attendance?view=teamDay')}
    />
  );
}
