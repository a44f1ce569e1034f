import type { Punch } from '@allone/domain/attendance';
import { compact } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { nameOf } from '@/features/staff';
import { formatDistance } from '@/platform/format-distance';
import { useCompanyTime } from '@/platform/time';
import { t } from '@/text';
import { dotted } from '@/text/dotted';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';

import { flagMark, Marks } from '../marks';

/** A tap shows the coordinates and the device, to those who may see them. */
export function PunchRow({ punch, date }: { punch: Punch; date: string }) {
  const { timeWithSeconds, dateOf, date: formatDay } = useCompanyTime();
  const [expanded, setExpanded] = useState(false);
  const { direction, at, refusal, method, siteName, distanceM, accuracyM, details } = punch;
  const time = timeWithSeconds(at) + (dateOf(at) === date ? '' : `, ${formatDay(at, 'weekday')}`);
  const facts = dotted(
    refusal && t(`attendance.refusals.${refusal}`),
    method && t(`attendance.methods.${method}`),
    distanceM === null || siteName === null
      ? siteName
      : t('attendance.day.fromSite', { distance: formatDistance(distanceM), site: siteName }),
    accuracyM && t('attendance.plusOrMinus', { distance: formatDistance(accuracyM) }),
  );

  return (
    <Row
      icon={refusal ? Ban : direction === 'in' ? LogIn : LogOut}
      tone={refusal ? 'danger' : 'brand'}
      title={t(`attendance.${direction}.${refusal ? 'refusedAt' : 'at'}`, { time })}
      subtitle={facts}
      chevron={!!details && !expanded}
      onPress={details ? () => setExpanded(!expanded) : undefined}
    >
      <Marks marks={punch.flags.map(flagMark)} />
      {expanded && details && (
        <Text variant="caption" tone="secondary" paddingTop="$xs">
          {describe(details)}
        </Text>
      )}
    </Row>
  );
}

function describe({ lat, lng, sharedWith, ...rest }: NonNullable<Punch['details']>) {
  const values = {
    position: lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`,
    ...rest,
    sharedWith: sharedWith && nameOf(sharedWith),
  };
  const names = Object.keys(values) as (keyof typeof values)[];
  const lines = names.map(
    (name) => values[name] && t(`attendance.details.${name}`, { value: values[name] }),
  );
  return compact(lines).join('\n');
}
