import type { AuditEntry } from '@allone/domain/audit';
import { useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';

import { Requires } from '@/features/accounts';
import { useApiList } from '@/platform/query';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { AuditFilters, type AuditFilter } from './audit-filters';
import { EntryRow, EntrySheet } from './entry';

export function AuditScreen() {
  return (
    <Requires ability="overseeCompany">
      <AuditLog />
    </Requires>
  );
}

function AuditLog() {
  const { subjectId, name = '' } = useLocalSearchParams<{ subjectId?: string; name?: string }>();
  const [filter, setFilter] = useState<AuditFilter>(
    subjectId ? { subject: { id: subjectId, name } } : {},
  );
  const [opened, setOpened] = useState<AuditEntry>();
  const { actor, subject, ...rest } = filter;
  const entries = useApiList(
    'GET /audit',
    { query: { ...rest, actorId: actor?.id, subjectId: subject?.id } },
    // No change announces its entry, so the log is fetched afresh each time that it opens.
    { staleTime: 0 },
  );

  return (
    <Screen
      title={t('audit.title')}
      back="/more"
      toolbar={<AuditFilters filter={filter} onChange={setFilter} />}
      scroll={false}
    >
      <Loaded query={entries}>
        {(items) => (
          <List
            key={JSON.stringify(filter)}
            items={items}
            keyOf={(entry) => entry.id}
            renderItem={(entry) => <EntryRow entry={entry} onPress={() => setOpened(entry)} />}
            paging={entries}
            onRefresh={entries.refetch}
            rowHeight={110}
            empty={
              <EmptyState
                icon={ScrollText}
                title={t('audit.empty')}
                message={t('audit.emptyHelp')}
              />
            }
          />
        )}
      </Loaded>
      {opened && (
        <EntrySheet
          entry={opened}
          onClose={() => setOpened(undefined)}
          onShowAll={() => setFilter({ subject: opened.subject })}
        />
      )}
    </Screen>
  );
}
