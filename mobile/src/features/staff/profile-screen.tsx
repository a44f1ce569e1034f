import { profileFields } from '@allone/domain/staff/contract';
import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { pickImages, useUploads, type PickedImage } from '@/features/media';
import { checkWith } from '@/platform/check-with';
import { useApiMutation, useSubmit } from '@/platform/query';
import { useAccount, useCan } from '@/platform/session';
import { formatDate } from '@/platform/time';
import { t } from '@/text';
import { Avatar } from '@/ui/avatar';
import { FormScreen } from '@/ui/form-screen';
import { TextField } from '@/ui/form/text-field';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { chooseAction } from '@/ui/overlay/ask';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { PersonAvatar } from './person-row';
import { useDepartments } from './use-departments';

const PHOTO_PIXELS = 512;

/** A new photo, null to remove it, or undefined to keep it. */
type PhotoChange = PickedImage | null | undefined;

export function ProfileScreen() {
  const { user } = useAccount();
  const [photo, setPhoto] = useState<PhotoChange>();
  const form = useForm({
    resolver: checkWith(profileFields),
    values: { phone: user.phone ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useLeaveGuard(isDirty || photo !== undefined);
  const { upload } = useUploads('image');
  const update = useApiMutation('PATCH /me', { stale: ['/me', '/users'] });

  const { error, ...submit } = useSubmit(form, async ({ phone }) => {
    const avatarKey = photo && (await upload([photo.file]))[0]?.key;
    await update.mutateAsync({ body: { phone, avatarKey } });
    toast.success(t('staff.profile.saved'));
    allowLeaving();
    goBack('/more');
  });

  return (
    <FormScreen
      title={t('staff.profile.title')}
      back="/more"
      submit={{ ...submit, label: t('common.save') }}
      error={error}
    >
      <Group footer={t('staff.profile.visible')}>
        <PhotoRow photo={photo} onChange={setPhoto} />
        <TextField
          control={form.control}
          name="phone"
          kind="phone"
          label={t('staff.fields.phone')}
        />
      </Group>
      <KeptByHr />
    </FormScreen>
  );
}

function PhotoRow({
  photo,
  onChange,
}: {
  photo: PhotoChange;
  onChange: (photo: PhotoChange) => void;
}) {
  const { user } = useAccount();
  const hasPhoto = photo === undefined ? user.avatarUrl !== null : photo !== null;

  async function choose() {
    const remove = {
      value: 'remove',
      label: t('staff.profile.removePhoto'),
      danger: true,
    } as const;
    const origin = await chooseAction({
      actions: [
        { value: 'camera', label: t('staff.profile.takePhoto') },
        { value: 'library', label: t('staff.profile.choosePhoto') },
        ...(hasPhoto ? [remove] : []),
      ],
    });
    if (origin === 'remove') return onChange(null);
    const [image] = origin ? await pickImages({ origin, longSide: PHOTO_PIXELS }) : [];
    if (image) onChange(image);
  }

  const preview =
    photo === undefined ? (
      <PersonAvatar person={user} size={72} />
    ) : (
      <Avatar name={user.fullName} source={photo ? { uri: photo.uri } : undefined} size={72} />
    );
  const title = t('staff.profile.photo');
  return <Row title={title} label={title} trailing={preview} onPress={choose} />;
}

function KeptByHr() {
  const isHr = useCan('administer');
  const { user } = useAccount();
  const values = {
    fullName: user.fullName,
    employeeCode: user.employeeCode,
    email: user.email,
    jobTitle: user.jobTitle,
    department: useDepartments().nameOf(user.departmentId),
    role: t(`accounts.roles.${user.role}`),
    startDate: user.startDate && formatDate(user.startDate),
    lastDay: user.lastDay && formatDate(user.lastDay),
  };
  const known = (Object.keys(values) as (keyof typeof values)[]).filter((field) => values[field]);

  return (
    <Group footer={t(isHr ? 'staff.profile.keptUnderUsers' : 'staff.profile.keptByHr')}>
      {known.map((field) => (
        <Row
          key={field}
          title={t(`staff.fields.${field}`)}
          // An address has no spaces to wrap at, so it gets a line of its own.
          {...{ [field === 'email' ? 'subtitle' : 'value']: values[field] }}
        />
      ))}
    </Group>
  );
}
