import { MAX_DECISIONS } from '@allone/domain/approvals';
import { xor } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import InboxIcon from 'lucide-react-native/icons/inbox';
import { useState } from 'react';

import { Requires } from '@/features/accounts';
import { useApiList } from '@/platform/query';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { NoticeBar } from '@/ui/notice-bar';
import { Screen } from '@/ui/screen';

import { InboxFilters, type InboxFilter } from './inbox-filters';
import { RequestRow } from './request-row';
import { useDecide, type Failure } from './use-decide';

const FAILURES_LISTED = 3;

export function ApprovalsScreen() {
  return (
    <Requires ability="leadTeam">
      <Inbox />
    </Requires>
  );
}

function Inbox() {
  const link = useLocalSearchParams<{ reach?: string; kind?: string }>();
  const [filter, setFilter] = useState<InboxFilter>({
    reach: link.reach === 'all' ? 'all' : 'mine',
    kind: link.kind,
  });
  const requests = useApiList(
    'GET /approvals',
    { query: filter },
    { alsoStaleOn: ['/shifts/slots'] },
  );
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const { decide, busy, failures, dismissFailures } = useDecide((ids) =>
    setCheckedIds((before) => before.filter((id) => !ids.includes(id))),
  );

  const all = requests.data ?? [];
  const checked = all.filter(({ id }) => checkedIds.includes(id)).slice(0, MAX_DECISIONS);
  const count = checked.length;
  const toggle = (id: string) => setCheckedIds(xor(checkedIds, [id]));
  const select = {
    label: t(count > 0 ? 'approvals.selectNone' : 'approvals.selectAll'),
    disabled: all.length === 0,
    onPress: () => setCheckedIds(count > 0 ? [] : all.slice(0, MAX_DECISIONS).map(({ id }) => id)),
  };

  return (
    <Screen
      title={t('approvals.title')}
      back="/more"
      actions={[select]}
      scroll={false}
      toolbar={
        <>
          <InboxFilters filter={filter} onChange={setFilter} />
          {failures.length > 0 && <Failures failures={failures} onDismiss={dismissFailures} />}
        </>
      }
      footer={
        count > 0 && (
          <ButtonRow>
            <Button
              variant="quiet"
              label={t('approvals.rejectCount', { count })}
              disabled={busy}
              onPress={() => decide(checked, false)}
            />
            <Button
              label={t('approvals.approveCount', { count })}
              busy={busy}
              onPress={() => decide(checked, true)}
            />
          </ButtonRow>
        )
      }
    >
      <Loaded query={requests}>
        {(items) => (
          <List
            items={items}
            keyOf={({ id }) => id}
            renderItem={(request) => (
              <RequestRow
                request={request}
                checked={checkedIds.includes(request.id)}
                busy={busy}
                failure={failures.find(({ id }) => id === request.id)?.message}
                onToggle={() => toggle(request.id)}
                onDecide={(approved) => decide([request], approved)}
              />
            )}
            paging={requests}
            onRefresh={requests.refetch}
            rowHeight={130}
            empty={
              <EmptyState
                icon={InboxIcon}
                title={t('approvals.empty')}
                message={t('approvals.emptyHelp')}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

/** Each row that is still waiting shows its own reason too. */
function Failures({ failures, onDismiss }: { failures: Failure[]; onDismiss: () => void }) {
  const lines = failures
    .slice(0, FAILURES_LISTED)
    .map(({ name, message }) => t('approvals.failure', { name, message }));
  return (
    <NoticeBar
      flush
      tone="danger"
      title={t('approvals.failed', { count: failures.length })}
      message={lines.join('\n')}
      action={{ label: t('common.ok'), onPress: onDismiss }}
    />
  );
}
