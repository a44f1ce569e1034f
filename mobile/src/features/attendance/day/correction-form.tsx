import { useFormState } from 'react-hook-form';

import { nameOf } from '@/features/staff';
import { useApiMutation, useSubmit } from '@/platform/query';
import { useCan } from '@/platform/session';
import { formatDate } from '@/platform/time';
import { t } from '@/text';
import { FormScreen } from '@/ui/form-screen';
import { DateField, TimeField } from '@/ui/form/date-field';
import { TextField } from '@/ui/form/text-field';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { NoticeBar } from '@/ui/notice-bar';
import { toast } from '@/ui/overlay/toast';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { forgetMissed } from '../punch/missed-punch';
import { useCorrectionForm, type CorrectionSubject } from './use-correction-form';

export function CorrectionForm(subject: CorrectionSubject) {
  const { story, record, attempt } = subject;
  const { form, bodyOf } = useCorrectionForm(subject);
  const { control } = form;
  const allowLeaving = useLeaveGuard(useFormState({ control }).isDirty);
  const request = useApiMutation('POST /attendance/corrections', { stale: ['/attendance'] });
  const isOwn = story.actions.includes('request');
  const countsAtOnce = useCan('administer') && !isOwn;
  const help = attempt ? 'unverifiedHelp' : record ? 'help' : 'missingHelp';
  const hasEnded = record?.checkOutAt || record?.flags.includes('missing_check_out');

  const { error, ...submit } = useSubmit(form, async (values) => {
    const { status } = await request.mutateAsync({ body: bodyOf(values) });
    if (attempt) forgetMissed();
    toast.success(
      t(status === 'approved' ? 'attendance.correction.saved' : 'attendance.correction.sent'),
    );
    allowLeaving();
    goBack('/attendance');
  });

  return (
    <FormScreen
      title={t(isOwn ? 'attendance.correction.request' : 'attendance.correction.enter')}
      back="/attendance"
      submit={{ ...submit, label: t(countsAtOnce ? 'common.save' : 'attendance.correction.send') }}
      error={error}
    >
      <NoticeBar
        title={`${nameOf(story.person)} · ${formatDate(story.date, 'weekday')}`}
        message={t(`attendance.correction.${help}`)}
      />
      <Group>
        <DateField control={control} name="inDate" label={t('attendance.in.date')} />
        <TimeField control={control} name="checkInAt" label={t('attendance.in.time')} />
      </Group>
      <Group footer={hasEnded ? undefined : t('attendance.correction.noCheckOutHelp')}>
        <DateField control={control} name="outDate" label={t('attendance.out.date')} />
        <TimeField
          control={control}
          name="checkOutAt"
          label={t('attendance.out.time')}
          clearable={!record?.checkOutAt}
        />
      </Group>
      <Group>
        <TextField control={control} name="reason" label={t('attendance.reason')} multiline />
      </Group>
    </FormScreen>
  );
}
