import Globe from 'lucide-react-native/icons/globe';
import Router from 'lucide-react-native/icons/router';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';

import { allowLocation } from '@/platform/device/locate-once';
import type { PositionProblem } from '@/platform/device/position';
import { useWifi } from '@/platform/device/use-wifi';
import { readWifi } from '@/platform/device/wifi';
import { useApiQuery } from '@/platform/query';
import { t } from '@/text';
import { SwitchField } from '@/ui/form/switch-field';
import { Group } from '@/ui/group';
import { toast } from '@/ui/overlay/toast';

import { ListField } from './list-field';
import { PositionNotice } from './position-notice';
import { useSiteList, type SiteFormState } from './use-site-form';

export function NetworkFields({ form }: { form: SiteFormState }) {
  const [attempts, setAttempts] = useState(0);
  const wifi = useWifi(String(attempts));
  const address = useApiQuery('GET /sites/my-address', {}, { persist: false }).data?.address;
  const names = useSiteList(form, 'wifiNames');
  const accessPoints = useSiteList(form, 'accessPoints');
  const [problem, setProblem] = useState<PositionProblem | null>(null);

  async function addThisNetwork() {
    // Phones give the name only once precise Location is allowed.
    const obstacle = wifi?.status === 'hidden' ? await allowLocation() : null;
    setProblem(obstacle);
    if (obstacle) return;
    const { name, bssid } = await readWifi();
    if (name) names.add(name);
    else toast.error(t('sites.nameUnreadable'));
    if (bssid) accessPoints.add(bssid);
    setAttempts((count) => count + 1);
  }

  return (
    <>
      <ListField
        form={form}
        name="wifiNames"
        icon={Wifi}
        current={wifi?.status === 'hidden' ? t('sites.nameHidden') : wifi?.name}
        onAddCurrent={addThisNetwork}
      />
      {problem && <PositionNotice problem={problem} onRetry={addThisNetwork} />}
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
