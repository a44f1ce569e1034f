import { documentAudiences, type CompanyDocument } from '@allone/domain/documents';
import { documentFields } from '@allone/domain/documents/contract';
import type { Person } from '@allone/domain/staff';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { pickFiles, titleFromFile, useUploads, type PickedFile } from '@/features/media';
import { DepartmentField } from '@/features/staff';
import { checkWith } from '@/platform/check-with';
import { useApiMutation, useApiQuery, useSubmit } from '@/platform/query';
import { t } from '@/text';
import { Chip, ChipBar } from '@/ui/chip';
import { FormScreen } from '@/ui/form-screen';
import { FieldRow } from '@/ui/form/field-row';
import { SelectField } from '@/ui/form/select-field';
import { TextField } from '@/ui/form/text-field';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { toast } from '@/ui/overlay/toast';
import { ProgressBar } from '@/ui/progress-bar';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { DeleteButton } from './delete-button';
import { SignerList } from './signer-list';

const stale = ['/documents'];

export function DocumentForm({
  document,
  folder = t('documents.defaultFolder'),
}: {
  document?: CompanyDocument;
  folder?: string;
}) {
  const form = useForm({
    resolver: checkWith(documentFields),
    defaultValues: document
      ? documentFields.parse(document)
      : { title: '', folder, audience: 'signers' as const, departmentId: null },
  });
  const { control } = form;
  const { isDirty, isSubmitted } = useFormState({ control });
  const [audience, chosenFolder] = useWatch({ control, name: ['audience', 'folder'] });
  const [pdf, setPdf] = useState<PickedFile>();
  const [signers, setSigners] = useState<Person[]>([]);
  const [newId] = useState(randomUUID);
  const allowLeaving = useLeaveGuard(isDirty || pdf !== undefined || signers.length > 0);

  const folders = useApiQuery('GET /documents/folders').data?.items ?? [];
  const { upload, progress } = useUploads('pdf');
  const create = useApiMutation('POST /documents', { stale });
  const update = useApiMutation('PATCH /documents/:id', { stale });
  const send = useApiMutation('POST /documents/:id/send', { stale });
  const signerIds = signers.map(({ id }) => id);

  async function choosePdf() {
    const [picked] = await pickFiles({ kind: 'pdf' });
    if (!picked) return;
    setPdf(picked);
    form.setValue(
      'title',
      titleFromFile(form.getValues('title'), picked.file.name, pdf?.file.name),
    );
  }

  const { error, ...submit } = useSubmit(form, async (fields) => {
    if (document) {
      const params = { id: document.id };
      await update.mutateAsync({ params, body: fields });
      if (signerIds.length > 0) await send.mutateAsync({ params, body: { signerIds } });
    } else {
      const [media] = await upload(pdf ? [pdf.file] : []);
      if (!media) return;
      await create.mutateAsync({ body: { ...fields, id: newId, fileKey: media.key, signerIds } });
    }
    toast.success(t(signerIds.length > 0 ? 'documents.sent' : 'documents.saved'));
    allowLeaving();
    if (document) goBack(`/documents/${document.id}`);
    else router.replace(`/documents/${newId}`);
  });

  return (
    <FormScreen
      title={t(document ? 'documents.edit' : 'documents.upload')}
      back="/documents"
      submit={{ ...submit, label: t(signers.length > 0 ? 'documents.send' : 'common.save') }}
      error={error}
      after={
        document?.actions.includes('delete') && (
          <DeleteButton document={document} allowLeaving={allowLeaving} />
        )
      }
    >
      <Group>
        {!document && (
          <FieldRow
            label={t('documents.file')}
            value={pdf?.file.name}
            hint={t('documents.fileHint')}
            error={isSubmitted && !pdf ? t('documents.chooseFile') : undefined}
            onPress={choosePdf}
          />
        )}
        <TextField control={control} name="title" label={t('documents.name')} />
        <TextField control={control} name="folder" label={t('documents.folder')} />
        {folders.length > 0 && (
          <ChipBar>
            {folders.map(({ name }) => (
              <Chip
                key={name}
                label={name}
                selected={name === chosenFolder}
                onPress={() =>
                  form.setValue('folder', name, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </ChipBar>
        )}
      </Group>
      <Group>
        <SelectField
          control={control}
          name="audience"
          label={t('documents.audience')}
          options={documentAudiences.map((value) => ({
            value,
            label: t(`documents.audiences.${value}`),
          }))}
        />
        {audience === 'department' && (
          <DepartmentField
            control={control}
            name="departmentId"
            label={t('documents.department')}
          />
        )}
      </Group>
      {(!document || document.actions.includes('send')) && (
        <SignerList signers={signers} onChange={setSigners} />
      )}
      {progress !== null && <ProgressBar label={t('documents.uploading')} value={progress} />}
    </FormScreen>
  );
}
