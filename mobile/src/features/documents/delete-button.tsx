import type { DocumentSummary } from '@allone/domain/documents';
import { router } from 'expo-router';

import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';

interface DeleteButtonProps {
  document: DocumentSummary;
  allowLeaving: () => void;
}

export function DeleteButton({ document: { id, title }, allowLeaving }: DeleteButtonProps) {
  const remove = useApiMutation('DELETE /documents/:id', {
    stale: ['/documents'],
    onError: showFailure,
    onSuccess() {
      toast.success(t('documents.deleted'));
      allowLeaving();
      router.dismissTo('/documents');
    },
  });

  async function askToDelete() {
    const confirmed = await confirm({
      title: t('documents.deleteQuestion', { title }),
      message: t('documents.deleteHelp'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (confirmed) remove.mutate({ params: { id } });
  }

  return (
    <Button
      variant="danger"
      label={t('documents.delete')}
      busy={remove.isPending}
      onPress={askToDelete}
    />
  );
}
