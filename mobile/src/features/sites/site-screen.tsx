import { useLocalSearchParams } from 'expo-router';

import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { NotLoaded } from '@/ui/loaded';
import { Screen } from '@/ui/screen';

import { SiteForm } from './site-form';

export function NewSiteScreen() {
  return <SiteForm />;
}

export function SiteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const site = useApiQuery('GET /sites/:id', { params: { id } });

  if (site.data) return <SiteForm key={id} site={site.data} />;
  return (
    <Screen title={t('sites.site')} back="/sites">
      <NotLoaded query={site} />
    </Screen>
  );
}
