import { MAX_ACCURACY_M } from '@allone/domain/attendance';
import type { Point } from '@allone/domain/sites';
import { siteFields } from '@allone/domain/sites/contract';
import { round } from 'es-toolkit';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { locateOnce } from '@/platform/device/locate-once';
import type { Fix, PositionProblem } from '@/platform/device/position';
import { formatDistance } from '@/platform/format-distance';
import { t } from '@/text';
import { Button } from '@/ui/button';
import { NumberField } from '@/ui/form/number-field';
import { Group } from '@/ui/group';
import { NoticeBar } from '@/ui/notice-bar';
import { YStack } from '@/ui/stack';

import { PositionNotice } from './position-notice';
import { SiteMap } from './site-map';
import type { SiteFormState } from './use-site-form';

/** Six decimals of a degree are about 10 cm. */
const DECIMALS = 6;

const circleFields = siteFields.pick({ lat: true, lng: true, radiusM: true });

export function PlaceFields({ form }: { form: SiteFormState }) {
  const { control } = form;
  const circle = circleFields.safeParse(useWatch({ control })).data ?? null;
  const [search, setSearch] = useState<Fix | PositionProblem | 'searching' | null>(null);

  function moveTo({ lat, lng }: Point) {
    const edited = { shouldDirty: true, shouldValidate: true };
    form.setValue('lat', round(lat, DECIMALS), edited);
    form.setValue('lng', round(lng, DECIMALS), edited);
  }

  async function moveToMe() {
    setSearch('searching');
    const outcome = await locateOnce();
    setSearch(outcome);
    if (typeof outcome === 'object') moveTo(outcome);
  }

  const accuracyM = (typeof search === 'object' && search?.accuracyM) || 0;

  return (
    <Group title={t('sites.place')} footer={circle ? t('sites.placeHelp') : undefined}>
      {circle && <SiteMap site={circle} position={null} onPick={moveTo} />}
      <YStack padding="$md" gap="$md">
        <Button
          variant="quiet"
          icon={LocateFixed}
          label={t('sites.useMyPosition')}
          busy={search === 'searching'}
          onPress={moveToMe}
        />
        {typeof search === 'string' && search !== 'searching' && (
          <PositionNotice problem={search} onRetry={moveToMe} />
        )}
        {accuracyM > MAX_ACCURACY_M && (
          <NoticeBar
            tone="warning"
            message={t('sites.roughPosition', { distance: formatDistance(accuracyM) })}
          />
        )}
      </YStack>
      <NumberField control={control} name="lat" label={t('sites.latitude')} decimal signed />
      <NumberField control={control} name="lng" label={t('sites.longitude')} decimal signed />
      <NumberField
        control={control}
        name="radiusM"
        label={t('sites.radius')}
        unit={t('sites.radiusUnit')}
      />
    </Group>
  );
}
