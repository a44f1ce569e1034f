import type { Site } from '@allone/domain/sites';
import { usePathname } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';

import { Requires } from '@/features/accounts';
import { formatDistance } from '@/platform/format-distance';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Loaded } from '@/ui/loaded';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { SplitView, useOpenDetail } from '@/ui/split-view';

export function SitesLayout() {
  return (
    <Requires ability="administer">
      <SplitView href="/sites" list={<SiteList />} prompt={t('sites.choose')} icon={MapPin} />
    </Requires>
  );
}

function SiteList() {
  const sites = useApiQuery('GET /sites');
  const open = useOpenDetail();
  const add = { label: t('sites.add'), onPress: () => open('/sites/new') };

  return (
    <Screen title={t('sites.title')} back="/more" actions={[{ ...add, icon: Plus }]} scroll={false}>
      <Loaded query={sites}>
        {({ items }) => (
          <List
            items={items}
            keyOf={(site) => site.id}
            renderItem={(site) => <SiteRow site={site} />}
            onRefresh={sites.refetch}
            inset={68}
            empty={
              <EmptyState
                icon={MapPin}
                title={t('sites.empty')}
                message={t('sites.emptyHelp')}
                action={add}
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

function SiteRow({ site }: { site: Site }) {
  const href = `/sites/${site.id}` as const;
  const open = useOpenDetail();
  const selected = usePathname() === href;
  const radius = t('sites.radiusSummary', { radius: formatDistance(site.radiusM) });
  const count = site.wifiNames.length;

  return (
    <Row
      icon={MapPin}
      tone="brand"
      title={site.name}
      subtitle={count > 0 ? `${radius} · ${t('sites.networks', { count })}` : radius}
      selected={selected}
      onPress={() => open(href)}
    />
  );
}
