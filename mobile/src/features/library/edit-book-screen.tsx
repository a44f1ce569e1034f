import { bookFields, type Book } from '@allone/domain/library/contract';
import { useLocalSearchParams } from 'expo-router';
import { useController, useForm, useFormState } from 'react-hook-form';

import { Requires } from '@/features/accounts';
import { checkWith } from '@/platform/check-with';
import { useApiMutation, useApiQuery, useSubmit } from '@/platform/query';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { FormScreen } from '@/ui/form-screen';
import { TextField } from '@/ui/form/text-field';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { NotLoaded } from '@/ui/loaded';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/screen';
import { useLeaveGuard } from '@/ui/use-leave-guard';

import { ReadersField } from './readers-field';

const stale = ['/books'];

export function EditBookScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const book = useApiQuery('GET /books/:id', { params: { id } });
  return (
    <Requires ability="administer">
      {book.data ? (
        <BookForm key={id} book={book.data} />
      ) : (
        <Screen title={t('library.title')} back="/library">
          <NotLoaded query={book} />
        </Screen>
      )}
    </Requires>
  );
}

function BookForm({ book }: { book: Book }) {
  const form = useForm({
    resolver: checkWith(bookFields),
    values: bookFields.parse(book),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { field: readers } = useController({ control, name: 'departmentIds' });
  const allowLeaving = useLeaveGuard(useFormState({ control }).isDirty);
  const params = { id: book.id };

  function finish(message: string) {
    toast.success(message);
    allowLeaving();
    goBack('/library');
  }

  const update = useApiMutation('PATCH /books/:id', { stale });
  const { error, ...submit } = useSubmit(form, async (body) => {
    await update.mutateAsync({ params, body });
    finish(t('library.saved'));
  });

  const remove = useApiMutation('DELETE /books/:id', {
    stale,
    onSuccess: () => finish(t('library.deleted')),
    onError: showFailure,
  });
  async function askToDelete() {
    const confirmed = await confirm({
      title: t('library.deleteQuestion', { title: book.title }),
      message: t('library.deleteHelp'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) remove.mutate({ params });
  }

  return (
    <FormScreen
      title={book.title}
      back="/library"
      submit={{ ...submit, label: t('common.save') }}
      error={error}
      after={
        <Button
          variant="danger"
          label={t('library.delete')}
          busy={remove.isPending}
          onPress={askToDelete}
        />
      }
    >
      <Group>
        <TextField control={control} name="title" label={t('library.bookTitle')} />
      </Group>
      <ReadersField departmentIds={readers.value ?? []} onChange={readers.onChange} />
    </FormScreen>
  );
}
