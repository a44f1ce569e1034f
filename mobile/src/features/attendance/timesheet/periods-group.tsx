import type { LockedPeriod } from '@allone/domain/attendance';
import { compact } from 'es-toolkit';
import Download from 'lucide-react-native/icons/download';

import { nameOf } from '@/features/staff';
import { useApiMutation } from '@/platform/query';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { askText } from '@/ui/overlay/ask';
import { showFailure } from '@/ui/overlay/show-failure';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';

import { useExport } from './use-export';
import { periodLabel } from './use-period';

export function PeriodsGroup({ periods }: { periods: LockedPeriod[] }) {
  if (periods.length === 0) return null;
  return (
    <Group title={t('attendance.lock.periods')} footer={t('attendance.lock.periodsHelp')}>
      {periods.map((period) => (
        <PeriodRow key={period.id} period={period} />
      ))}
    </Group>
  );
}

function PeriodRow({ period }: { period: LockedPeriod }) {
  const { date } = useCompanyTime();
  const exporting = useExport();
  const { id, from, to, lockedBy, lockedAt, reopened } = period;
  const name = periodLabel(period);
  const reopen = useApiMutation('POST /attendance/periods/:id/reopen', {
    stale: ['/attendance'],
    onSuccess: () => toast.success(t('attendance.lock.reopened', { period: name })),
    onError: showFailure,
  });

  async function askToReopen() {
    const reason = await askText({
      title: t('attendance.lock.reopenQuestion', { period: name }),
      message: t('attendance.lock.reopenHelp'),
      label: t('attendance.reason'),
      confirmLabel: t('attendance.lock.reopen'),
      maxLength: 500,
      danger: true,
    });
    if (reason !== null) reopen.mutate({ params: { id }, body: { reason } });
  }

  const story = compact([
    t('attendance.lock.lockedBy', { name: nameOf(lockedBy), date: date(lockedAt) }),
    reopened &&
      t('attendance.lock.reopenedBy', {
        name: nameOf(reopened.by),
        date: date(reopened.at),
        reason: reopened.reason,
      }),
  ]);
  return (
    <Row
      title={name}
      subtitle={story.join('\n')}
      control={
        <>
          {!reopened && (
            <Button
              small
              variant="quiet"
              label={t('attendance.lock.reopen')}
              busy={reopen.isPending}
              onPress={askToReopen}
            />
          )}
          <IconButton
            icon={Download}
            size={20}
            label={t('attendance.lock.exportStored', { period: name })}
            disabled={exporting.busy}
            onPress={() => void exporting.start({ from, to, periodId: id })}
          />
        </>
      }
    />
  );
}
