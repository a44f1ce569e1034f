import { passwordChange } from '@allone/domain/accounts/contract';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod';

import { checkWith } from '@/platform/check-with';
import { useSubmit } from '@/platform/query';
import { changePassword } from '@/platform/session';
import { t } from '@/text';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';

const schema = passwordChange
  .extend({ repeated: z.string() })
  .refine((values) => values.repeated === values.newPassword, {
    path: ['repeated'],
    message: t('accounts.passwordsDiffer'),
  });

export function usePasswordForm(knownPassword: string, onChanged?: () => void) {
  const form = useForm({
    resolver: checkWith(schema),
    defaultValues: { currentPassword: knownPassword, newPassword: '', repeated: '' },
  });
  const { error, ...submit } = useSubmit(form, async ({ currentPassword, newPassword }) => {
    await changePassword({ currentPassword, newPassword });
    onChanged?.();
  });
  return { control: form.control, error, submit: { ...submit, label: t('common.save') } };
}

interface PasswordFieldsProps {
  control: Control<z.input<typeof schema>>;
  /** Left out where the current password is already known. */
  currentLabel?: string;
}

export function PasswordFields({ control, currentLabel }: PasswordFieldsProps) {
  return (
    <Group footer={t('accounts.passwordRule')}>
      {currentLabel && (
        <TextField control={control} name="currentPassword" kind="password" label={currentLabel} />
      )}
      <TextField
        control={control}
        name="newPassword"
        kind="newPassword"
        label={t('accounts.newPassword')}
      />
      <TextField
        control={control}
        name="repeated"
        kind="newPassword"
        label={t('accounts.repeatPassword')}
      />
    </Group>
  );
}
