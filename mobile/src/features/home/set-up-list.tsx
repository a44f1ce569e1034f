import type { SetUp } from '@allone/domain/home';
import { router, type Href } from 'expo-router';
import Check from 'lucide-react-native/icons/check';

import { createAccountStore } from '@/platform/session';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Tag } from '@/ui/tag';
import { XStack } from '@/ui/stack';
import { TextButton } from '@/ui/text-button';

const steps: { step: keyof SetUp; href: Href }[] = [
  { step: 'site', href: '/sites/new' },
  { step: 'people', href: '/users' },
  { step: 'hours', href: '/shifts/templates' },
  { step: 'checkIn', href: '/check-in' },
];

const useSetUpChoice = createAccountStore('set-up', { hidden: false });

export function SetUpList({ done }: { done: SetUp }) {
  if (useSetUpChoice(({ hidden }) => hidden)) return null;
  return (
    <Group title={t('home.setUp.title')}>
      {steps.map(({ step, href }) => (
        <Row
          key={step}
          title={t(`home.setUp.${step}`)}
          subtitle={t(`home.setUp.${step}Help`)}
          trailing={done[step] && <Tag tone="brand" icon={Check} label={t('home.setUp.done')} />}
          onPress={() => router.push(href)}
        />
      ))}
      <XStack justifyContent="center">
        <TextButton
          label={t('home.setUp.hide')}
          onPress={() => useSetUpChoice.setState({ hidden: true })}
        />
      </XStack>
    </Group>
  );
}
