import { DeviceMap, type SiteMapProps } from '@/platform/device/map';
import { t } from '@/text';
import { YStack } from '@/ui/stack';
import { useColors } from '@/ui/theme/use-colors';
import { useIsWide } from '@/ui/use-is-wide';

export function SiteMap(props: Omit<SiteMapProps, 'colors' | 'label'>) {
  const { brand, info, surface, hairline, secondary } = useColors();
  const colors = { site: brand, position: info, ground: surface, grid: hairline, text: secondary };
  return (
    <YStack height={useIsWide() ? 300 : 220}>
      <DeviceMap {...props} label={t('sites.mapLabel')} colors={colors} />
    </YStack>
  );
}
