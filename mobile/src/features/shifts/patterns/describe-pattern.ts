import type { ShiftPattern } from '@allone/domain/shifts';
import { sum } from 'es-toolkit';

import { t } from '@/text';
import { dotted } from '@/text/dotted';

export function describePattern({ days, crews, crewSizes }: ShiftPattern) {
  return dotted(
    days.length === 7
      ? t('shifts.patterns.weekly')
      : t('shifts.patterns.cycle', { count: days.length }),
    crews > 1 && t('shifts.patterns.crewCount', { count: crews }),
    t('shifts.patterns.people', { count: sum(crewSizes) }),
  );
}
