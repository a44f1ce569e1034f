import { SiteMap } from '@/features/sites';
import { formatDistance } from '@/platform/format-distance';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';

import type { Whereabouts } from './use-whereabouts';

/** The map, and the same facts as text. */
export function Evidence({ eligibility, position: { fix }, wifi, expectedSite }: Whereabouts) {
  const { site, distanceM, allowed } = eligibility;
  const unknown = t('attendance.unknown');
  const accuracy =
    fix?.accuracyM && t('attendance.plusOrMinus', { distance: formatDistance(fix.accuracyM) });
  const network =
    wifi && (wifi.status === 'connected' ? wifi.name : t(`attendance.wifiStatus.${wifi.status}`));

  return (
    <Group>
      <SiteMap site={site ?? expectedSite} position={fix} />
      {site && (
        <Row title={t(allowed ? 'attendance.site' : 'attendance.nearestSite')} value={site.name} />
      )}
      <Row
        title={t('attendance.distance')}
        value={distanceM === null ? unknown : formatDistance(distanceM)}
      />
      <Row title={t('attendance.accuracy')} value={accuracy || unknown} />
      <Row
        title={t('attendance.wifi')}
        subtitle={wifi?.status === 'hidden' ? t('attendance.wifiHiddenHelp') : undefined}
        value={network ?? unknown}
      />
    </Group>
  );
}
