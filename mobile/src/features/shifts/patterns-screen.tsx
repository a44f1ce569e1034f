import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';

import { Requires } from '@/features/accounts';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

import { describePattern } from './patterns/describe-pattern';

export function PatternsScreen() {
  return (
    <Requires ability="administer">
      <Patterns />
    </Requires>
  );
}

function Patterns() {
  const patterns = useApiQuery('GET /shifts/patterns');
  const add = {
    label: t('shifts.patterns.add'),
    onPress: () => router.push('/shifts/patterns/new'),
  };

  return (
    <Screen
      title={t('shifts.patterns.title')}
      back="/more"
      actions={[{ ...add, icon: Plus }]}
      scroll={false}
    >
      <Loaded query={patterns}>
        {({ items }) => (
          <List
            items={items}
            keyOf={({ id }) => id}
            renderItem={(pattern) => (
              <Row
                icon={Repeat}
                tone="brand"
                title={pattern.name}
                subtitle={describePattern(pattern)}
                onPress={() => router.push(`/shifts/patterns/${pattern.id}`)}
              />
            )}
            onRefresh={patterns.refetch}
            inset={68}
            empty={
              <EmptyState
                icon={Repeat}
                title={t('shifts.patterns.empty')}
                message={t('shifts.patterns.emptyHelp')}
                action={add}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
