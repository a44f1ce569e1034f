import { MAX_TITLE_LENGTH } from '@allone/domain/chat';
import type { Person } from '@allone/domain/staff';
import { useState } from 'react';

import { PeopleSheet } from '@/features/staff';
import { useApiMutation } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { askText, chooseAction } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { useOpenDetail } from '@/ui/split-view';

/** The plus menu, and the directory that each of its choices opens. */
export function useNewChat() {
  const userId = useAccount().user.id;
  const open = useOpenDetail();
  const create = useApiMutation('POST /conversations');
  const [picking, setPicking] = useState<'direct' | 'group' | null>(null);
  // Kept until the group exists, so that a failure loses neither the people nor the name.
  const [group, setGroup] = useState({ people: [] as Person[], title: '' });

  async function start() {
    const actions = [
      { value: 'direct', label: t('chat.newChat') },
      { value: 'group', label: t('chat.newGroup') },
    ] as const;
    setPicking(await chooseAction({ actions }));
  }

  async function createGroup(people: Person[]) {
    if (people.length === 0) return;
    const title = await askText({
      title: t('chat.newGroup'),
      message: t('chat.groupNameHelp'),
      label: t('chat.groupName'),
      confirmLabel: t('chat.create'),
      initialValue: group.title,
      optional: true,
      maxLength: MAX_TITLE_LENGTH,
    });
    setGroup({ people, title: title ?? '' });
    if (title === null) return setPicking('group');

    const body = { type: 'group' as const, title, memberIds: people.map(({ id }) => id) };
    await create.mutateAsync({ body }).then(
      ({ id }) => {
        setGroup({ people: [], title: '' });
        open(`/chat/${id}`);
      },
      (error: unknown) => {
        showFailure(error);
        setPicking('group');
      },
    );
  }

  const shared = { excludeIds: [userId], onClose: () => setPicking(null) };
  const sheets = (
    <>
      <PeopleSheet
        {...shared}
        open={picking === 'direct'}
        title={t('chat.newChat')}
        onSelect={({ id }) => open(`/chat/with/${id}`)}
      />
      <PeopleSheet
        {...shared}
        multiple
        open={picking === 'group'}
        title={t('chat.newGroup')}
        confirmLabel={t('common.next')}
        value={group.people}
        onSelect={(people) => void createGroup(people)}
      />
    </>
  );
  return { start, sheets };
}
