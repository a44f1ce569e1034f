import { postLimits } from '@allone/domain/feed';
import { postFields } from '@allone/domain/feed/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useUploads, type PickedImage } from '@/features/media';
import { PersonField } from '@/features/staff';
import { checkWith } from '@/platform/check-with';
import { useApiMutation, useSubmit } from '@/platform/query';
import { useAccount, useCan } from '@/platform/session';
import { t } from '@/text';
import { FormScreen } from '@/ui/form-screen';
import { TextField } from '@/ui/form/text-field';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { toast } from '@/ui/overlay/toast';
import { ProgressBar } from '@/ui/progress-bar';
import { Segmented } from '@/ui/segmented';
import { YStack } from '@/ui/stack';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { ImagesField } from './images-field';

const draftFields = postFields(z.custom<PickedImage>());

export function ComposeScreen() {
  const form = useForm({
    resolver: checkWith(draftFields),
    defaultValues: { kind: 'normal', text: '', honoreeId: '', recognitionTitle: '', imageUrls: [] },
  });
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: images } = useController({ control, name: 'imageUrls' });
  const length = useWatch({ control, name: 'text' })?.length ?? 0;
  const allowLeaving = useLeaveGuard(useFormState({ control }).isDirty);
  const me = useAccount().user;
  const mayRecognise = useCan('recognise');

  // One id for the life of the form, so that posting again after a lost reply makes no second post.
  const [id] = useState(randomUUID);
  const { upload, progress } = useUploads('image');
  const create = useApiMutation('POST /posts', { stale: ['/posts'] });

  const { error, ...submit } = useSubmit(form, async ({ text, imageUrls = [], ...honour }) => {
    const uploaded = await upload(imageUrls.map(({ file }) => file));
    const body = { id, text, imageUrls: uploaded.map(({ url }) => url) };
    await create.mutateAsync({ body: honour.kind === 'normal' ? body : { ...honour, ...body } });
    toast.success(t('feed.posted'));
    allowLeaving();
    goBack('/feed');
  });

  return (
    <FormScreen
      title={t('feed.compose')}
      back="/feed"
      submit={{ ...submit, label: t('feed.post') }}
      error={error}
    >
      {mayRecognise && (
        <YStack marginHorizontal={-12}>
          <Segmented
            label={t('feed.kind')}
            options={[
              { value: 'normal', label: t('feed.normal') },
              { value: 'recognition', label: t('feed.recognition') },
            ]}
            value={kind.value ?? 'normal'}
            onChange={kind.onChange}
          />
        </YStack>
      )}
      {kind.value === 'recognition' && (
        <Group>
          <PersonField
            control={control}
            name="honoreeId"
            label={t('feed.honoree')}
            excludeIds={[me.id]}
          />
          <TextField
            control={control}
            name="recognitionTitle"
            label={t('feed.recognitionTitle')}
            placeholder={t('feed.recognitionExample')}
            maxLength={postLimits.title}
          />
        </Group>
      )}
      <Group footer={t('feed.length', { length, limit: postLimits.text })}>
        <TextField control={control} name="text" label={t('feed.text')} multiline />
      </Group>
      <ImagesField images={images.value ?? []} onChange={images.onChange} />
      {progress !== null && <ProgressBar label={t('media.uploading')} value={progress} />}
    </FormScreen>
  );
}
