import { bookFields } from '@allone/domain/library/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { Requires } from '@/features/accounts';
import { titleFromFile, useUploads } from '@/features/media';
import { checkWith } from '@/platform/check-with';
import { useApiMutation, useSubmit } from '@/platform/query';
import { t } from '@/text';
import { FormScreen } from '@/ui/form-screen';
import { TextField } from '@/ui/form/text-field';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { toast } from '@/ui/overlay/toast';
import { ProgressBar } from '@/ui/progress-bar';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { PagesField, type Pages } from './pages-field';
import { ReadersField } from './readers-field';

// Named as the server names an upload, so that its refusal appears beside this field.
const draftFields = bookFields.extend({ file: z.custom<Pages>(Boolean, t('library.choosePages')) });

export function NewBookScreen() {
  return (
    <Requires ability="administer">
      <NewBookForm />
    </Requires>
  );
}

function NewBookForm() {
  const form = useForm({
    resolver: checkWith(draftFields),
    defaultValues: { title: '', departmentIds: [] },
  });
  const { control } = form;
  const { field: pages, fieldState } = useController({ control, name: 'file' });
  const { field: readers } = useController({ control, name: 'departmentIds' });
  const allowLeaving = useLeaveGuard(useFormState({ control }).isDirty);

  const [id] = useState(randomUUID);
  const { upload, progress } = useUploads(pages.value?.kind ?? 'pdf');
  const create = useApiMutation('POST /books', { stale: ['/books'] });

  function choosePages(chosen: Pages) {
    if (chosen.kind === 'pdf') {
      const [name, nameBefore] = [chosen.files[0]?.name, pages.value?.files[0]?.name];
      form.setValue('title', titleFromFile(form.getValues('title'), name, nameBefore));
    }
    pages.onChange(chosen);
  }

  const { error, ...submit } = useSubmit(form, async ({ file: { kind, files }, ...fields }) => {
    const urls = (await upload(files)).map(({ url }) => url);
    const source = kind === 'pdf' ? { pdfUrl: urls[0] } : { pageUrls: urls };
    await create.mutateAsync({ body: { id, ...fields, ...source } });
    toast.success(t('library.added'));
    allowLeaving();
    goBack('/library');
  });

  return (
    <FormScreen
      title={t('library.newBook')}
      back="/library"
      submit={{ ...submit, label: t('common.save') }}
      error={error}
    >
      <Group>
        <TextField control={control} name="title" label={t('library.bookTitle')} />
      </Group>
      <PagesField pages={pages.value} error={fieldState.error?.message} onChange={choosePages} />
      <ReadersField departmentIds={readers.value ?? []} onChange={readers.onChange} />
      {progress !== null && <ProgressBar label={t('media.uploading')} value={progress} />}
    </FormScreen>
  );
}
