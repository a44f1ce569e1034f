import { ScrollView } from 'react-native';

import { t } from '@/text';

import { Hairline } from '../hairline';
import { YStack } from '../stack';
import { Text } from '../text';
import type { ActionChoice, Answer } from './ask';
import { ChoiceButton } from './choice-button';
import { Panel } from './panel';

export function ActionSheet({ title, actions, answer }: ActionChoice<string> & { answer: Answer }) {
  const cancel = () => answer(null);

  return (
    <Panel shape="sheet" label={title ?? t('common.choose')} onClose={cancel}>
      <ScrollView style={{ flexGrow: 0 }}>
        {title ? (
          <YStack padding="$lg">
            <Text variant="detail" tone="secondary" textAlign="center">
              {title}
            </Text>
          </YStack>
        ) : null}
        {actions.map(({ value, label, danger }, index) => (
          <YStack key={value}>
            {(index > 0 || Boolean(title)) && <Hairline />}
            <ChoiceButton
              label={label}
              tone={danger ? 'danger' : undefined}
              onPress={() => answer(value)}
            />
          </YStack>
        ))}
      </ScrollView>
      <YStack borderTopWidth={8} borderColor="$fill">
        <ChoiceButton label={t('common.cancel')} onPress={cancel} />
      </YStack>
    </Panel>
  );
}
