import { useLocalSearchParams } from 'expo-router';

import { Requires } from '@/features/accounts';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { NotLoaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { DocumentForm } from './document-form';

/** Edits the document in `?id=`, or without one uploads a new one. */
export function EditDocumentScreen() {
  const { id, folder } = useLocalSearchParams<{ id?: string; folder?: string }>();
  return (
    <Requires ability="administer">
      {id ? <StoredDocument id={id} /> : <DocumentForm folder={folder} />}
    </Requires>
  );
}

function StoredDocument({ id }: { id: string }) {
  const query = useApiQuery('GET /documents/:id', { params: { id } });
  if (query.data) return <DocumentForm key={id} document={query.data} />;
  return (
    <Screen title={t('documents.edit')} back="/documents">
      <NotLoaded query={query} />
    </Screen>
  );
}
