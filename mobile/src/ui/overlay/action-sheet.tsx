import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { t } from '@/text';

import { Hairline } from '../hairline';
import { YStack } from '../stack';
import { Text } from '../text';
import type { ActionChoice, Answer } from './ask';
import { ChoiceButton } from './choice-button';
import { Panel } from './panel';
import { useScreenChange } from './use-screen-change';

interface ActionSheetProps extends ActionChoice<string> {
  answer: Answer;
  /** Stands in place of the title, which then only names the sheet for a screen reader. */
  header?: ReactNode;
}

export function ActionSheet({ title, header, actions, answer }: ActionSheetProps) {
  const cancel = () => answer(null);
  useScreenChange(cancel);

  return (
    <Panel shape="sheet" label={title ?? t('common.choose')} onClose={cancel}>
      <ScrollView style={{ flexGrow: 0 }}>
        {header}
        {title && !header ? (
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
