import type { Conversation } from '@allone/domain/chat';
import { groupFields } from '@allone/domain/chat/contract';
import { useForm } from 'react-hook-form';

import { checkWith } from '@/platform/check-with';
import { useApiMutation, useSubmit } from '@/platform/query';
import { t } from '@/text';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { NoticeBar } from '@/ui/notice-bar';
import { Sheet } from '@/ui/overlay/sheet';
import { showFailure } from '@/ui/overlay/show-failure';

import { refreshGroup } from './refresh-group';

interface Props {
  conversation: Conversation;
  field: 'title' | 'announcement';
  onClose: () => void;
}

export function GroupTextSheet({ conversation, field, onClose }: Props) {
  const { id } = conversation;
  const label = t(field === 'title' ? 'chat.groupName' : 'chat.announcement');
  const form = useForm({
    resolver: checkWith(groupFields),
    defaultValues: { [field]: conversation[field] ?? '' },
  });
  const update = useApiMutation('PATCH /conversations/:id');
  const { onPress, busy, error } = useSubmit(form, async (body) => {
    await update.mutateAsync({ params: { id }, body });
    onClose();
    refreshGroup(id).catch(showFailure);
  });

  return (
    <Sheet
      open
      title={label}
      onClose={onClose}
      dirty={form.formState.isDirty}
      action={{ label: t('common.save'), onPress, disabled: busy }}
    >
      {error ? <NoticeBar flush tone="danger" message={error} /> : null}
      <Group>
        <TextField
          autoFocus
          control={form.control}
          name={field}
          label={label}
          multiline={field === 'announcement'}
        />
      </Group>
    </Sheet>
  );
}
