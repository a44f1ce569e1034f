import { percentOf, type Comparison as Compared } from '@allone/domain/dashboard';
import { orderBy } from 'es-toolkit';
import { useState } from 'react';

import { t } from '@/text';
import { Group } from '@/ui/group';
import { Row } from '@/ui/row';
import { Segmented } from '@/ui/segmented';
import { YStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLargeText, useTextScale } from '@/ui/use-text-scale';

import { ShareBar } from '../charts/share-bar';
import { formatPercent } from '../formats';
import { HintText, type SectionProps } from './section';
import { expectedShares } from './shares';

const SHOWN_AT_FIRST = 6;
const filterKeys = { sites: 'siteId', departments: 'departmentId' } as const;
const angles = ['departments', 'sites'] as const;

/** Of those whose shift has begun, the share who came. */
const turnoutOf = ({ present, absent }: Compared) => percentOf(present, present + absent);

export function Comparison({ figures, view }: SectionProps) {
  const [angle, setAngle] = useState<(typeof angles)[number]>('departments');
  const [whole, setWhole] = useState(false);
  const stacked = useLargeText();
  const textScale = useTextScale();
  const key = filterKeys[angle];
  const all = orderBy(figures[angle], [(one) => turnoutOf(one) ?? Infinity], ['asc']);
  const shown = whole ? all : all.slice(0, SHOWN_AT_FIRST);

  return (
    <Group
      title={t('dashboard.compare')}
      footer={all.length > 0 ? t('dashboard.turnoutNote') : undefined}
    >
      <YStack paddingVertical="$sm">
        <Segmented
          label={t('dashboard.compare')}
          options={angles.map((value) => ({ value, label: t(`dashboard.${value}`) }))}
          value={angle}
          onChange={setAngle}
        />
      </YStack>
      {shown.map((one) => (
        <Row
          key={one.id}
          title={one.name}
          subtitle={t(
            turnoutOf(one) === null && one.notDue > 0
              ? 'dashboard.notDueCount'
              : 'dashboard.turnout',
            one,
          )}
          trailing={
            <Text weight="medium" minWidth={48 * textScale} textAlign={stacked ? 'left' : 'right'}>
              {formatPercent(turnoutOf(one))}
            </Text>
          }
          chevron={false}
          selected={view.filter[key] === one.id}
          onPress={() =>
            view.setFilter({ [key]: view.filter[key] === one.id ? undefined : one.id })
          }
        >
          <YStack paddingVertical="$xs">
            <ShareBar shares={expectedShares(one)} />
          </YStack>
        </Row>
      ))}
      {shown.length < all.length && (
        <Row
          title={t('dashboard.showAllOf', { total: all.length })}
          onPress={() => setWhole(true)}
        />
      )}
      {all.length === 0 && (
        <YStack paddingHorizontal="$lg">
          <HintText>{t('dashboard.nothingToCompare')}</HintText>
        </YStack>
      )}
    </Group>
  );
}
