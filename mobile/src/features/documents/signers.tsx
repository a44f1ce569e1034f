import {
  hasAnswered,
  type CompanyDocument,
  type SignatureRequest,
  type SignatureStatus,
} from '@allone/domain/documents';
import type { Person } from '@allone/domain/staff';
import { Image } from 'expo-image';
import { useState } from 'react';

import { nameOf, PeopleSheet, PersonAvatar } from '@/features/staff';
import { useApiMutation } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { NoticeBar } from '@/ui/notice-bar';
import { confirm } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { Row } from '@/ui/row';
import { YStack } from '@/ui/stack';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme/tone';

const tones: Record<SignatureStatus, Tone> = {
  waiting: 'neutral',
  pending: 'warning',
  signed: 'brand',
  declined: 'danger',
};

export function Signers({ document }: { document: CompanyDocument }) {
  const { signatureRequests: requests, sentAt, status } = document;
  const { dateTime } = useCompanyTime();
  const leavers = requests.filter((one) => !hasAnswered(one) && one.signer.status === 'disabled');

  return (
    <>
      {status === 'in_signing' &&
        leavers.map(({ id, signer }) => (
          <NoticeBar
            key={id}
            tone="warning"
            message={t('documents.signerLeft', { name: signer.fullName })}
          />
        ))}
      <Group title={t('documents.signersInOrder')} inset={68}>
        {requests.map((request) => (
          <SignerRow key={request.id} document={document} request={request} />
        ))}
      </Group>
      {sentAt && (
        <Group
          padded
          title={t('documents.hash')}
          footer={t('documents.hashHelp', { time: dateTime(sentAt) })}
        >
          <Text variant="detail" userSelect="text">
            {document.fileHash}
          </Text>
        </Group>
      )}
    </>
  );
}

function SignerRow({
  document,
  request,
}: {
  document: CompanyDocument;
  request: SignatureRequest;
}) {
  const { signer, order, status, signatureImageUrl, declineReason } = request;
  const { dateTime } = useCompanyTime();
  const answeredAt = request.signedAt ?? request.declinedAt;
  const replaceable = document.actions.includes('replaceSigner') && !hasAnswered(request);

  return (
    <Row
      leading={<PersonAvatar person={signer} />}
      title={t('documents.place', { order, name: nameOf(signer) })}
      subtitle={dotted(answeredAt && dateTime(answeredAt), request.deviceInfo)}
      trailing={<Tag tone={tones[status]} label={t(`documents.requestStatus.${status}`)} />}
      control={replaceable && <ReplaceButton document={document} signer={signer} />}
    >
      {declineReason && <Text variant="detail">{declineReason}</Text>}
      {signatureImageUrl && (
        <YStack
          maxWidth={176}
          marginTop="$xs"
          padding="$sm"
          borderRadius="$sm"
          backgroundColor="$white"
        >
          <Image
            source={signatureImageUrl}
            accessibilityLabel={t('documents.signatureOf', { name: signer.fullName })}
            contentFit="contain"
            contentPosition="left"
            cachePolicy="none"
            style={{ height: 56 }}
          />
        </YStack>
      )}
    </Row>
  );
}

function ReplaceButton({ document, signer }: { document: CompanyDocument; signer: Person }) {
  const [choosing, setChoosing] = useState(false);
  const name = signer.fullName;
  const replace = useApiMutation('POST /documents/:id/replace-signer', {
    stale: ['/documents'],
    onError: showFailure,
  });

  async function askToReplace(replacement: Person) {
    const confirmed = await confirm({
      title: t('documents.replaceQuestion', { name, replacement: replacement.fullName }),
      message: t('documents.replaceHelp'),
      confirmLabel: t('documents.replace'),
    });
    const body = { signerId: signer.id, replacementId: replacement.id };
    if (confirmed) replace.mutate({ params: { id: document.id }, body });
  }

  return (
    <>
      <Button
        small
        variant="quiet"
        label={t('documents.replace')}
        busy={replace.isPending}
        onPress={() => setChoosing(true)}
      />
      <PeopleSheet
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('documents.replaceTitle', { name })}
        excludeIds={document.signatureRequests.map(({ signerId }) => signerId)}
        onSelect={askToReplace}
      />
    </>
  );
}
