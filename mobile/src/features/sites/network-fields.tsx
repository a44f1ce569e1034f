import { siteFields } from '@allone/domain/sites/contract';
import { uniq, without } from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Wifi from 'lucide-react-native/icons/wifi';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';

import { useWifi } from '@/platform/device/use-wifi';
import { t } from '@/text';
import { Group } from '@/ui/group';
import { IconButton } from '@/ui/icon-button';
import { askText } from '@/ui/overlay/ask';
import { toast } from '@/ui/overlay/toast';
import { Row } from '@/ui/row';

import type { SiteFormState } from './use-site-form';

export function NetworkFields({ form }: { form: SiteFormState }) {
  const { field } = useController({ control: form.control, name: 'wifiNames' });
  const names = field.value ?? [];
  const current = useWifi()?.name;

  function add(name: string | null) {
    if (name === null) return;
    const { data, error } = siteFields.shape.wifiNames.safeParse([...names, name]);
    if (data) field.onChange(uniq(data));
    else toast.error(error?.issues[0]?.message ?? '');
  }

  async function askForName() {
    const label = t('sites.networkName');
    add(await askText({ title: t('sites.addNetwork'), label, confirmLabel: t('common.add') }));
  }

  return (
    <Group title={t('sites.wifi')} footer={t('sites.wifiHelp')} inset={68}>
      {names.map((name) => (
        <Row
          key={name}
          icon={Wifi}
          tone="info"
          title={name}
          control={
            <IconButton
              icon={X}
              size={20}
              label={t('sites.removeNetwork', { name })}
              onPress={() => field.onChange(without(names, name))}
            />
          }
        />
      ))}
      {current && !names.includes(current) && (
        <Row
          icon={Plus}
          tone="brand"
          title={t('sites.addThisNetwork')}
          subtitle={current}
          chevron={false}
          onPress={() => add(current)}
        />
      )}
      <Row
        icon={Plus}
        tone="brand"
        title={t('sites.addNetwork')}
        chevron={false}
        onPress={askForName}
      />
    </Group>
  );
}
