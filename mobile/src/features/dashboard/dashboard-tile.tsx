import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

export function DashboardTile() {
  return (
    <Group>
      <Row
        icon={ChartColumn}
        tone="info"
        title={t('dashboard.title')}
        subtitle={t('dashboard.summary')}
        onPress={() => router.push('/dashboard')}
      />
    </Group>
  );
}
