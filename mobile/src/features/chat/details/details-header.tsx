import type { Conversation, ConversationAction, Member } from '@allone/domain/chat';
import type { Person } from '@allone/domain/staff';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { PeopleSheet } from '@/features/staff';
import { api } from '@/platform/api';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Hairline } from '@/ui/hairline';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { Row } from '@/ui/row';
import { YStack } from '@/ui/stack';
import { SwitchRow } from '@/ui/switch-row';

import { changeSettings } from '../own-settings';
import { titleOf } from '../wording';
import { GroupTextSheet } from './group-text-sheet';
import { refreshGroup } from './refresh-group';

interface Props {
  conversation: Conversation;
  members: Member[];
}

/** All that stands above the list of members. */
export function DetailsHeader({ conversation, members }: Props) {
  const { id, type, announcement, departmentId, memberCount, pinned, muted } = conversation;
  const userId = useAccount().user.id;
  const [sheet, setSheet] = useState<'title' | 'announcement' | 'people' | null>(null);
  const close = () => setSheet(null);
  const may = (action: ConversationAction) => conversation.actions.includes(action);

  function add(people: Person[]) {
    const body = { memberIds: people.map((person) => person.id) };
    api('POST /conversations/:id/members', { params: { id }, body })
      .then(() => refreshGroup(id))
      .catch(showFailure);
  }

  async function leave() {
    const question = { title: t('chat.leaveQuestion'), message: t('chat.leaveHelp') };
    if (!(await confirm({ ...question, confirmLabel: t('chat.leave'), danger: true }))) return;
    await api('DELETE /conversations/:id/members/:userId', { params: { id, userId } });
    router.dismissTo('/chat');
    await refreshGroup(id);
  }

  return (
    <YStack gap="$sm">
      {type === 'group' && (
        <Group footer={departmentId ? t('chat.followsDepartment') : undefined}>
          <Row
            title={t('chat.groupName')}
            value={titleOf(conversation)}
            onPress={may('manage') ? () => setSheet('title') : undefined}
          />
          <Row
            title={t('chat.announcement')}
            subtitle={announcement ?? t('chat.noAnnouncement')}
            onPress={may('announce') ? () => setSheet('announcement') : undefined}
          />
        </Group>
      )}
      <Group>
        <Row
          title={t('chat.searchHere')}
          onPress={() => router.push(`/chat/search?conversationId=${id}`)}
        />
        <SwitchRow
          title={t('chat.pinToTop')}
          value={pinned}
          onChange={(value) => changeSettings(id, { pinned: value })}
        />
        <SwitchRow
          title={t('chat.mute')}
          subtitle={t('chat.muteHelp')}
          value={muted}
          onChange={(value) => changeSettings(id, { muted: value })}
        />
        {may('leave') && (
          <Row danger title={t('chat.leave')} onPress={() => void leave().catch(showFailure)} />
        )}
      </Group>
      <Group title={t('chat.members', { count: members.length || memberCount })}>
        {may('addMembers') && (
          <YStack>
            <Row icon={UserPlus} title={t('chat.addMembers')} onPress={() => setSheet('people')} />
            <Hairline inset={68} />
          </YStack>
        )}
      </Group>

      {(sheet === 'title' || sheet === 'announcement') && (
        <GroupTextSheet conversation={conversation} field={sheet} onClose={close} />
      )}
      <PeopleSheet
        multiple
        open={sheet === 'people'}
        title={t('chat.addMembers')}
        confirmLabel={t('common.add')}
        excludeIds={members.map((member) => member.id)}
        onClose={close}
        onSelect={add}
      />
    </YStack>
  );
}
