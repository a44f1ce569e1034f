import { companySettings } from '@allone/domain/company/contract';
import { useForm, useFormState } from 'react-hook-form';

import { Requires } from '@/features/accounts';
import { checkWith } from '@/platform/check-with';
import { useApiMutation, useSubmit } from '@/platform/query';
import { useAccount } from '@/platform/session';
import { t } from '@/text';
import { FormScreen } from '@/ui/form-screen';
import { SwitchField } from '@/ui/form/switch-field';
import { TextField } from '@/ui/form/text-field';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';
import { useLeaveGuard } from '@/ui/use-leave-guard';

export function SettingsScreen() {
  return (
    <Requires ability="administer">
      <SettingsForm />
    </Requires>
  );
}

function SettingsForm() {
  const { company } = useAccount();
  const form = useForm({
    resolver: checkWith(companySettings),
    values: companySettings.parse(company),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const allowLeaving = useLeaveGuard(useFormState({ control }).isDirty);
  const update = useApiMutation('PATCH /company', { stale: ['/company'] });

  const { error, ...submit } = useSubmit(form, async (body) => {
    await update.mutateAsync({ body });
    toast.success(t('company.saved'));
    allowLeaving();
    goBack('/more');
  });

  return (
    <FormScreen
      title={t('company.title')}
      back="/more"
      submit={{ ...submit, label: t('common.save') }}
      error={error}
    >
      <Group>
        <TextField control={control} name="name" kind="name" label={t('company.name')} />
      </Group>
      <Group footer={t('company.browserCheckInHelp')}>
        <SwitchField control={control} name="browserCheckIn" label={t('company.browserCheckIn')} />
      </Group>
      <Group footer={t('company.fixedHelp')}>
        <Row title={t('accounts.companyCode')} value={company.code} />
        <Row title={t('company.timezone')} value={company.timezone.replaceAll('_', ' ')} />
      </Group>
    </FormScreen>
  );
}
