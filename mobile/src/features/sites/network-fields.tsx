import Globe from 'lucide-react-native/icons/globe';
import Router from 'lucide-react-native/icons/router';
import Wifi from 'lucide-react-native/icons/wifi';

import { useWifi } from '@/platform/device/use-wifi';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { SwitchField } from '@/ui/form/switch-field';
import { Group } from '@/ui/group';

import { ListField } from './list-field';
import { useSiteList, type SiteFormState } from './use-site-form';

export function NetworkFields({ form }: { form: SiteFormState }) {
  const wifi = useWifi();
  const address = useApiQuery('GET /sites/my-address', {}, { persist: false }).data?.address;
  const names = useSiteList(form, 'wifiNames');
  const accessPoints = useSiteList(form, 'accessPoints');

  function addThisNetwork() {
    if (wifi?.name) names.add(wifi.name);
    if (wifi?.bssid) accessPoints.add(wifi.bssid);
  }

  return (
    <>
      <ListField
        form={form}
        name="wifiNames"
        icon={Wifi}
        current={wifi?.name}
        onAddCurrent={addThisNetwork}
      />
      <ListField form={form} name="accessPoints" icon={Router} current={wifi?.bssid} />
      <ListField form={form} name="addressRanges" icon={Globe} current={address} />
      <Group>
        <SwitchField
          control={form.control}
          name="requireNetwork"
          label={t('sites.requireNetwork')}
          hint={t('sites.requireNetworkHelp')}
        />
      </Group>
    </>
  );
}
