import type { AttendanceStatus } from '@allone/domain/attendance';
import type { Site } from '@allone/domain/sites';
import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { useApiQuery } from '@/platform/query';
import { useCan } from '@/platform/session';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from '@/ui/loaded';
import { NoticeBar } from '@/ui/notice-bar';
import { Screen } from '@/ui/screen';
import { useLargeText } from '@/ui/use-text-scale';

import { CountsFor } from './punch/counts-for';
import { EligibilityNotice } from './punch/eligibility-notice';
import { Evidence } from './punch/evidence';
import { MissedNotice } from './punch/missed-notice';
import { useOpenRecord } from './punch/use-open-record';
import { usePunch, type Direction } from './punch/use-punch';
import { useReportMock } from './punch/use-report-mock';
import { useShiftAhead } from './punch/use-shift-ahead';
import { useWhereabouts } from './punch/use-whereabouts';

// Two routes, so that a check-in can never turn into a check-out under somebody's thumb.
export const CheckInScreen = () => <PunchScreen direction="in" />;
export const CheckOutScreen = () => <PunchScreen direction="out" />;

function PunchScreen({ direction }: { direction: Direction }) {
  const sites = useApiQuery('GET /sites');
  const status = useApiQuery('GET /attendance/status', {}, { alsoStaleOn: ['/shifts'] });
  const isAdmin = useCan('administer');
  const openSettings = { label: t('company.title'), onPress: () => router.push('/settings') };

  if (sites.data && status.data?.deviceAllowed) {
    return <Punch direction={direction} sites={sites.data.items} status={status.data} />;
  }
  return (
    <Screen title={t(`attendance.${direction}.action`)}>
      <Loaded<unknown> query={sites.data ? status : sites}>
        {() => (
          <EmptyState
            icon={Smartphone}
            title={t('attendance.obstacles.browser')}
            message={t('attendance.obstacles.browser_help')}
            action={isAdmin ? openSettings : undefined}
          />
        )}
      </Loaded>
    </Screen>
  );
}

interface PunchProps {
  direction: Direction;
  sites: Site[];
  status: AttendanceStatus;
}

function Punch({ direction, sites, status }: PunchProps) {
  const { record, mayCheckIn } = useOpenRecord(status);
  const ahead = useShiftAhead(status);
  const rostered = direction === 'in' ? ahead.shift : record;
  const whereabouts = useWhereabouts(sites, rostered?.siteId ?? null);
  const { send, busy, failure } = usePunch(direction, whereabouts, record);
  useReportMock(direction, whereabouts);
  const title = t(`attendance.${direction}.action`);
  const needless = !busy && (direction === 'in' ? !mayCheckIn : record === null);

  function notice() {
    if (needless) {
      const key = direction === 'in' ? 'already_in' : 'not_in';
      return (
        <NoticeBar
          title={t(`attendance.obstacles.${key}`)}
          message={t(`attendance.obstacles.${key}_help`)}
        />
      );
    }
    if (failure && whereabouts.eligibility.allowed) {
      return (
        <NoticeBar
          tone="danger"
          message={failure}
          action={{ label: t('common.retry'), onPress: send }}
        />
      );
    }
    return <EligibilityNotice {...whereabouts} />;
  }

  // In large text these could fill the screen, so they scroll and the button alone is pinned.
  const noticesScroll = useLargeText();
  const notices = (
    <>
      {failure && <MissedNotice status={status} />}
      {notice()}
    </>
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          {!noticesScroll && notices}
          <Button
            label={title}
            busy={busy}
            disabled={needless || !whereabouts.eligibility.allowed}
            onPress={send}
          />
        </>
      }
    >
      {noticesScroll && notices}
      {direction === 'in' && !needless && <CountsFor {...ahead} replaces={record} />}
      <Evidence {...whereabouts} />
    </Screen>
  );
}
