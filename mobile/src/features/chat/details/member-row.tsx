import type { Conversation, Member } from '@allone/domain/chat';
import { router } from 'expo-router';

import { PersonRow } from '@/features/staff';
import { api } from '@/platform/api';
import { t } from '@/text';
import { chooseAction, confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { Tag } from '@/ui/tag';

import { refreshGroup } from './refresh-group';

export function MemberRow({
  conversation,
  member,
}: {
  conversation: Conversation;
  member: Member;
}) {
  const isOwner = member.id === conversation.ownerId;
  const showProfile = () => router.push(`/people/${member.id}`);

  async function manage() {
    const choice = await chooseAction({
      title: member.fullName,
      actions: [
        { value: 'profile', label: t('chat.viewProfile') },
        { value: 'handOver', label: t('chat.handOver') },
        { value: 'remove', label: t('chat.removeMember'), danger: true },
      ],
    });
    if (choice === 'profile') showProfile();
    if (choice === 'handOver') await handOver(conversation.id, member);
    if (choice === 'remove') await remove(conversation.id, member);
  }

  const mayManage = conversation.actions.includes('manage') && !isOwner;
  return (
    <PersonRow
      person={member}
      trailing={isOwner ? <Tag label={t('chat.owner')} tone="brand" /> : undefined}
      onPress={mayManage ? () => void manage().catch(showFailure) : showProfile}
    />
  );
}

async function handOver(id: string, { id: ownerId, fullName: name }: Member) {
  const question = { title: t('chat.handOverQuestion', { name }), message: t('chat.handOverHelp') };
  if (!(await confirm({ ...question, confirmLabel: t('chat.handOver') }))) return;
  await api('PATCH /conversations/:id', { params: { id }, body: { ownerId } });
  await refreshGroup(id);
}

async function remove(id: string, { id: userId, fullName: name }: Member) {
  const question = { title: t('chat.removeQuestion', { name }), message: t('chat.removeHelp') };
  if (!(await confirm({ ...question, confirmLabel: t('common.remove'), danger: true }))) return;
  await api('DELETE /conversations/:id/members/:userId', { params: { id, userId } });
  await refreshGroup(id);
}
