import type { HandOverPart, Person } from '@allone/domain/staff';
import { upperFirst } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ParseKeys } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { useApiMutation, useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/screen';
import { XStack, YStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';

import { PersonRow } from '../person-row';
import { PeopleSheet } from '../pickers/people-sheet';

export function HandOverScreen() {
  const params = useLocalSearchParams<{ id: string }>();
  const { data: leaver } = useApiQuery('GET /users/:id', { params });
  // It is made from every feature's records, so it is fetched afresh each time that it opens.
  const parts = useApiQuery('GET /users/:id/hand-over', { params }, { staleTime: 0 });
  const back = `/users/${params.id}` as const;

  return (
    <Screen title={t('staff.leaving.title')} back={back} onRefresh={parts.refetch}>
      {leaver && (
        <Group>
          <PersonRow person={leaver} subtitle={t('staff.leaving.help')} />
        </Group>
      )}
      <Loaded query={parts}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((part) => <Part key={part.kind} leaverId={params.id} part={part} />)
          ) : (
            <EmptyState
              icon={CircleCheck}
              title={t('staff.leaving.nothingLeft')}
              action={{ label: t('common.done'), onPress: () => goBack(back) }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

/** In the words of the feature that the part comes from. A newer server may know more of them. */
function wordsOf(kind: string): { title: string; help: string } {
  return {
    title: t(`${kind}.handOver.title` as ParseKeys, { defaultValue: upperFirst(kind) }),
    help: t(`${kind}.handOver.help` as ParseKeys, { defaultValue: '' }),
  };
}

function Part({ leaverId, part }: { leaverId: string; part: HandOverPart }) {
  const { kind, count, examples, needsSuccessor } = part;
  const { title, help } = wordsOf(kind);
  const [choosing, setChoosing] = useState(false);
  const handOver = useApiMutation('POST /users/:id/hand-over', {
    stale: ['/users'],
    onSuccess: () => toast.success(t('staff.leaving.done')),
    onError: showFailure,
  });

  async function askToHandOver(successor?: Person) {
    const confirmed = await confirm({
      title: successor
        ? t('staff.leaving.moveQuestion', { title, name: successor.fullName })
        : t('staff.leaving.releaseQuestion', { title }),
      message: help,
      confirmLabel: t(successor ? 'staff.leaving.move' : 'staff.leaving.release'),
    });
    if (confirmed)
      handOver.mutate({ params: { id: leaverId }, body: { kind, successorId: successor?.id } });
  }

  return (
    <Group padded>
      <XStack alignItems="center" gap="$sm">
        <Text role="heading" aria-level={2} variant="heading" flexShrink={1}>
          {title}
        </Text>
        <Tag tone="warning" label={String(count)} />
      </XStack>
      <YStack gap={2}>
        {examples.map((example, index) => (
          <Text key={index} variant="detail" numberOfLines={1}>
            {example}
          </Text>
        ))}
        {count > examples.length && (
          <Text variant="detail" tone="secondary">
            {t('staff.andMore', { count: count - examples.length })}
          </Text>
        )}
      </YStack>
      <Button
        variant="quiet"
        label={t(needsSuccessor ? 'staff.leaving.choose' : 'staff.leaving.release')}
        busy={handOver.isPending}
        onPress={() => (needsSuccessor ? setChoosing(true) : askToHandOver())}
      />
      <PeopleSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('staff.leaving.successor')}
        excludeIds={[leaverId]}
        onSelect={askToHandOver}
      />
    </Group>
  );
}
