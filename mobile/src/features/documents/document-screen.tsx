import type { CompanyDocument } from '@allone/domain/documents';
import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { openMedia } from '@/features/media';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { EmptyState } from '@/ui/empty-state';
import type { HeaderAction } from '@/ui/header-bar';
import { isGone, NotLoaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { XStack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { AnswerButtons } from './answer-buttons';
import { Signers } from './signers';
import { StatusTag } from './status-tag';
import { Viewer } from './viewer';

const tabs = ['document', 'signers'] as const;

export function DocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('GET /documents/:id', { params: { id } });

  if (query.data && !isGone(query)) return <OpenDocument key={id} document={query.data} />;
  return (
    <Screen title={t('documents.document')} back="/documents">
      <NotLoaded query={query} />
    </Screen>
  );
}

function OpenDocument({ document }: { document: CompanyDocument }) {
  const { title, fileUrl, pageCount, folder, actions } = document;
  const [tab, setTab] = useState<(typeof tabs)[number]>('document');
  const facts = dotted(folder, pageCount && t('documents.pages', { count: pageCount }));

  return (
    <Screen
      title={title}
      back="/documents"
      actions={headerActions(document)}
      scroll={tab === 'signers'}
      toolbar={
        <>
          <XStack alignItems="center" gap="$md" paddingHorizontal="$lg" paddingVertical="$xs">
            <Text variant="detail" tone="secondary" flex={1}>
              {facts}
            </Text>
            <StatusTag document={document} />
          </XStack>
          {document.signatureRequests.length > 0 && (
            <Segmented
              label={title}
              options={tabs.map((value) => ({ value, label: t(`documents.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          )}
        </>
      }
      footer={
        actions.includes('sign') && (
          <AnswerButtons document={document} onAnswered={() => setTab('signers')} />
        )
      }
    >
      {!fileUrl ? (
        <EmptyState icon={Lock} message={t('documents.closed')} />
      ) : tab === 'signers' ? (
        <Signers document={document} />
      ) : (
        <Viewer fileUrl={fileUrl} />
      )}
    </Screen>
  );
}

function headerActions({ id, title, fileUrl, actions }: CompanyDocument) {
  const offered: HeaderAction[] = [];
  if (fileUrl) {
    const onPress = () => void openMedia({ url: fileUrl, name: `${title}.pdf` });
    offered.push({ label: t('documents.download'), icon: Download, onPress });
  }
  if (actions.includes('edit')) {
    const onPress = () => router.push({ pathname: '/documents/edit', params: { id } });
    offered.push({ label: t('documents.edit'), icon: Pencil, onPress });
  }
  return offered;
}
