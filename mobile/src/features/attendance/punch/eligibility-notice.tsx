import { PositionNotice } from '@/features/sites';
import { isSimulator } from '@/platform/device/identity';
import { formatDistance } from '@/platform/format-distance';
import { t } from '@/text';
import { NoticeBar } from '@/ui/notice-bar';

import type { Whereabouts } from './use-whereabouts';

/** Says that the person is in the right place, or why the button is off and what to do. */
export function EligibilityNotice({ eligibility, position }: Whereabouts) {
  if (eligibility.allowed) {
    const title = t('attendance.ready', { site: eligibility.site.name });
    // Only the server knows the site's network, so the app cannot promise that it will pass.
    const message = eligibility.site.requireNetwork
      ? t('attendance.networkRequired')
      : t(`attendance.confirmedBy.${eligibility.method}`);
    return <NoticeBar tone="brand" title={title} message={message} />;
  }

  const { reason, site, distanceM } = eligibility;
  if (reason !== 'no_position') {
    const obstacle = reason === 'mock' && isSimulator() ? 'simulator' : reason;
    const facts = {
      site: site?.name ?? '',
      distance: formatDistance(distanceM ?? 0),
      radius: formatDistance(site?.radiusM ?? 0),
    };
    return (
      <NoticeBar
        tone={reason === 'mock' ? 'danger' : 'warning'}
        title={t(`attendance.obstacles.${obstacle}`, facts)}
        message={t(`attendance.obstacles.${obstacle}_help`, facts)}
      />
    );
  }

  const { status, retry } = position;
  if (status === 'asking' || status === 'searching' || status === 'found') {
    return <NoticeBar title={t('position.searching')} message={t('position.searching_help')} />;
  }
  return <PositionNotice problem={status} onRetry={retry} />;
}
