import { leaveParts, leaveTypes } from '@allone/domain/shifts';
import { leaveFields } from '@allone/domain/shifts/contract';
import { useForm, useWatch } from 'react-hook-form';

import { PersonField } from '@/features/staff';
import { checkWith } from '@/platform/check-with';
import { useApiQuery } from '@/platform/query';
import { useAccount, useCan } from '@/platform/session';
import { t } from '@/text';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';
import { Group } from '@/ui/group';
import { FormSheet } from '@/ui/overlay/form-sheet';

import { RangeFields } from '../parts/range-fields';
import { useShiftSave } from '../parts/use-shift-write';

const forSomebody = leaveFields.refine(({ userId }) => !!userId, {
  path: ['userId'],
  message: t('validation.required'),
});

interface LeaveSheetProps {
  date: string;
  /** Records leave for somebody in the team, in place of asking for one's own. */
  forTeam?: boolean;
  onClose: () => void;
}

export function LeaveSheet({ date, forTeam, onClose }: LeaveSheetProps) {
  const form = useForm({
    resolver: checkWith(forTeam ? forSomebody : leaveFields),
    defaultValues: { type: 'paid', from: date, to: date, part: 'whole', reason: '', userId: null },
  });
  const { control } = form;
  const { user } = useAccount();
  const teamOnly = !useCan('administer');
  const request = useShiftSave('POST /shifts/leave');

  const [from, to, part, userId] = useWatch({ control, name: ['from', 'to', 'part', 'userId'] });
  const isComplete = !!from && from <= to && (!forTeam || !!userId);
  const query = { from, to, part, userId: userId ?? undefined };
  const cost = useApiQuery(
    'GET /shifts/leave/cost',
    { query },
    { enabled: isComplete, persist: false },
  ).data;

  return (
    <FormSheet
      form={form}
      title={t(forTeam ? 'shifts.leave.record' : 'shifts.leave.request')}
      submitLabel={t(forTeam ? 'common.save' : 'shifts.leave.send')}
      onClose={onClose}
      save={(body) =>
        request
          .mutateAsync({ body })
          .then(() => t(forTeam ? 'shifts.leave.recorded' : 'shifts.leave.sent'))
      }
    >
      {forTeam && (
        <Group footer={t('shifts.leave.recordHelp')}>
          <PersonField
            control={control}
            name="userId"
            label={t('shifts.roster.person')}
            teamOnly={teamOnly}
            excludeIds={[user.id]}
          />
        </Group>
      )}
      <Group
        footer={
          cost && t('shifts.leave.cost', { days: t('shifts.leave.days', { count: cost.days }) })
        }
      >
        <SelectField
          control={control}
          name="type"
          label={t('shifts.leave.type')}
          options={leaveTypes.map((value) => ({ value, label: t(`shifts.leave.types.${value}`) }))}
        />
        <RangeFields form={form} />
        <SelectField
          control={control}
          name="part"
          label={t('shifts.leave.part')}
          options={leaveParts.map((value) => ({ value, label: t(`shifts.leave.parts.${value}`) }))}
        />
      </Group>
      <Group>
        <TextField
          control={control}
          name="reason"
          label={t('shifts.reason')}
          placeholder={t('shifts.leave.optional')}
        />
      </Group>
    </FormSheet>
  );
}
