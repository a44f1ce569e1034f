import type { UnresolvedItem } from '@allone/domain/attendance';
import type { DateRange } from '@allone/domain/calendar';

import { Requires } from '@/features/accounts';
import { PersonRow } from '@/features/staff';
import { useApiMutation, useApiQuery } from '@/platform/query';
import { formatDate, useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Button } from '@/ui/button';
import { goBack } from '@/ui/go-back';
import { Group } from '@/ui/group';
import { Loaded } from '@/ui/loaded';
import { NoticeBar } from '@/ui/notice-bar';
import { confirm } from '@/ui/overlay/ask';
import { toast } from '@/ui/overlay/toast';
import { Screen } from '@/ui/screen';

import { openDay } from './open-day';
import { PeriodsGroup } from './timesheet/periods-group';
import { periodLabel, usePeriod } from './timesheet/use-period';

export function LockScreen() {
  return (
    <Requires ability="administer">
      <Locking period={usePeriod()} />
    </Requires>
  );
}

function Locking({ period }: { period: DateRange }) {
  const { today } = useCompanyTime();
  const unresolved = useApiQuery('GET /attendance/unresolved', { query: period }, { staleTime: 0 });
  const periods = useApiQuery('GET /attendance/periods').data?.items ?? [];
  const isLocked = periods.some(
    ({ from, to, reopened }) => !reopened && from <= period.to && period.from <= to,
  );
  const name = periodLabel(period);
  const count = unresolved.data?.count ?? 0;

  const lock = useApiMutation('POST /attendance/periods', {
    stale: ['/attendance'],
    onSuccess: () => {
      toast.success(t('attendance.lock.done', { period: name }));
      goBack('/attendance/timesheet');
    },
  });

  async function askToLock() {
    const confirmed = await confirm({
      title: t('attendance.lock.question', { period: name }),
      message: count > 0 ? t('attendance.lock.despite', { count }) : t('attendance.lock.help'),
      confirmLabel: t('attendance.lock.confirm'),
    });
    if (confirmed) lock.mutate({ body: { ...period, despiteUnresolved: count > 0 } });
  }

  const footer = !isLocked && (
    <>
      {period.to >= today && <NoticeBar message={t('attendance.lock.notOver')} />}
      {lock.error && <NoticeBar tone="danger" message={lock.error.message} />}
      <Button
        label={t('attendance.lock.action', { period: name })}
        disabled={period.to >= today || !unresolved.data}
        busy={lock.isPending}
        onPress={askToLock}
      />
    </>
  );

  return (
    <Screen
      title={t('attendance.lock.title')}
      back="/attendance/timesheet"
      onRefresh={unresolved.refetch}
      footer={footer}
    >
      {isLocked && <PeriodsGroup periods={periods} />}
      <Loaded query={unresolved}>{(found) => <Unresolved {...found} period={name} />}</Loaded>
      {!isLocked && <PeriodsGroup periods={periods} />}
    </Screen>
  );
}

function Unresolved({
  count,
  items,
  period,
}: {
  count: number;
  items: UnresolvedItem[];
  period: string;
}) {
  if (count === 0) {
    return <NoticeBar flush tone="brand" message={t('attendance.lock.allResolved', { period })} />;
  }
  const more = count - items.length;
  return (
    <Group
      title={t('attendance.lock.unresolved', { count, period })}
      footer={more > 0 ? t('attendance.lock.more', { count: more }) : undefined}
      inset={68}
    >
      {items.map(({ id, person, date, what }) => (
        <PersonRow
          key={id}
          person={person}
          subtitle={dotted(formatDate(date, 'weekday'), ...what.map(describe))}
          onPress={() => openDay(person.id, date)}
        />
      ))}
    </Group>
  );
}

function describe(what: UnresolvedItem['what'][number]) {
  if (what === 'still_open') return t('attendance.lock.stillOpen');
  const isRequest = what === 'correction' || what === 'manual_entry' || what === 'extra_time';
  return isRequest
    ? t('attendance.lock.waiting', { kind: t(`attendance.kinds.${what}`) })
    : t(`attendance.flags.${what}`);
}
