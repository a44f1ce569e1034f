import type { DocumentSummary } from '@allone/domain/documents';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Folder from 'lucide-react-native/icons/folder';
import Plus from 'lucide-react-native/icons/plus';

import { refreshAll, useApiList, useApiQuery } from '@/platform/query';
import { useCan } from '@/platform/session';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { Group } from '@/ui/group';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';

import { StatusTag } from './status-tag';

/** The folders, or with `?folder=` the documents in one. */
export function DocumentsScreen() {
  const { folder } = useLocalSearchParams<{ folder?: string }>();
  return folder ? <FolderScreen folder={folder} /> : <FoldersScreen />;
}

function useUpload(folder?: string) {
  const onPress = () => router.push({ pathname: '/documents/edit', params: { folder } });
  const upload = useCan('administer') ? { label: t('documents.upload'), onPress } : undefined;
  const empty = (
    <EmptyState
      icon={FileText}
      title={t('documents.empty')}
      message={t(upload ? 'documents.emptyForAdmin' : 'documents.emptyForOthers')}
      action={upload}
    />
  );
  return { actions: upload && [{ ...upload, icon: Plus }], empty };
}

function FoldersScreen() {
  const folders = useApiQuery('GET /documents/folders');
  const toSign = useApiList('GET /documents', { query: { toSign: true } }).data ?? [];
  const { actions, empty } = useUpload();

  return (
    <Screen title={t('documents.title')} back="/more" actions={actions} onRefresh={refreshAll}>
      {toSign.length > 0 && (
        <Group title={t('documents.toSign')} inset={68}>
          {toSign.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </Group>
      )}
      <Loaded query={folders}>
        {({ items }) =>
          items.length === 0 ? (
            empty
          ) : (
            <Group title={t('documents.folders')} inset={68}>
              {items.map(({ name, count }) => (
                <Row
                  key={name}
                  icon={Folder}
                  tone="warning"
                  title={name}
                  subtitle={t('documents.count', { count })}
                  onPress={() => router.push({ pathname: '/documents', params: { folder: name } })}
                />
              ))}
            </Group>
          )
        }
      </Loaded>
    </Screen>
  );
}

function FolderScreen({ folder }: { folder: string }) {
  const documents = useApiList('GET /documents', { query: { folder } });
  const { actions, empty } = useUpload(folder);

  return (
    <Screen title={folder} back="/documents" actions={actions} scroll={false}>
      <Loaded query={documents}>
        {(items) => (
          <List
            items={items}
            keyOf={({ id }) => id}
            renderItem={(document) => <DocumentRow document={document} />}
            paging={documents}
            onRefresh={documents.refetch}
            inset={68}
            empty={empty}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function DocumentRow({ document }: { document: DocumentSummary }) {
  const { date } = useCompanyTime();
  return (
    <Row
      icon={FileText}
      tone="info"
      title={document.title}
      subtitle={date(document.createdAt)}
      trailing={document.status !== 'draft' && <StatusTag document={document} />}
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  );
}
