import type { Conversation } from '@allone/domain/chat';
import { groupFields } from '@allone/domain/chat/contract';
import { useForm } from 'react-hook-form';

import { checkWith } from '@/platform/check-with';
import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { FormSheet } from '@/ui/overlay/form-sheet';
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

  return (
    <FormSheet
      form={form}
      title={label}
      onClose={onClose}
      save={async (body) => {
        await update.mutateAsync({ params: { id }, body });
        refreshGroup(id).catch(showFailure);
        return t('common.saved');
      }}
    >
      <Group>
        <TextField
          autoFocus
          control={form.control}
          name={field}
          label={label}
          multiline={field === 'announcement'}
        />
      </Group>
    </FormSheet>
  );
}
