import type { CompanyDocument } from '@allone/domain/documents';
import { useState } from 'react';

import { useApiMutation } from '@/platform/query';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { askText } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';

import { SignSheet } from './sign-sheet';

interface AnswerButtonsProps {
  document: CompanyDocument;
  onAnswered: () => void;
}

export function AnswerButtons({ document, onAnswered }: AnswerButtonsProps) {
  const [signing, setSigning] = useState(false);
  const decline = useApiMutation('POST /documents/:id/decline', {
    stale: ['/documents'],
    onSuccess: onAnswered,
    onError: showFailure,
  });

  async function askToDecline() {
    const reason = await askText({
      title: t('documents.declineQuestion'),
      message: t('documents.declineHelp'),
      label: t('documents.reason'),
      // After a failure, the words are still there.
      initialValue: decline.variables?.body.reason,
      confirmLabel: t('documents.decline'),
      maxLength: 500,
      danger: true,
    });
    if (reason) decline.mutate({ params: { id: document.id }, body: { reason } });
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="quiet"
          label={t('documents.decline')}
          busy={decline.isPending}
          onPress={askToDecline}
        />
        <Button label={t('documents.sign')} onPress={() => setSigning(true)} />
      </ButtonRow>
      {signing && (
        <SignSheet document={document} onClose={() => setSigning(false)} onSigned={onAnswered} />
      )}
    </>
  );
}
