import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';

import { t } from '@/text';
import { Group } from '@/ui/group';
import type { Glyph } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { askText } from '@/ui/overlay/ask';
import { Row } from '@/ui/row';

import { useSiteList, type SiteFormState, type SiteListName } from './use-site-form';

interface ListFieldProps {
  form: SiteFormState;
  name: SiteListName;
  icon: Glyph;
  /** The entry that this device would add in one tap, or why it cannot tell yet. */
  current: string | null | undefined;
  onAddCurrent?: () => void;
}

/** One of a site's lists: its entries, and the ways to add one. */
export function ListField({ form, name, icon, current, onAddCurrent }: ListFieldProps) {
  const { values, problemWith, add, remove } = useSiteList(form, name);

  async function askForOne() {
    const value = await askText({
      title: t(`sites.${name}.addByHand`),
      label: t(`sites.${name}.label`),
      confirmLabel: t('common.add'),
      exact: true,
      check: problemWith,
    });
    if (value !== null) add(value);
  }

  const adding = { icon: Plus, tone: 'brand', chevron: false } as const;
  return (
    <Group title={t(`sites.${name}.title`)} footer={t(`sites.${name}.help`)} inset={68}>
      {values.map((value) => (
        <Row
          key={value}
          icon={icon}
          tone="info"
          title={value}
          control={
            <IconButton
              icon={X}
              size={20}
              label={t('sites.removeEntry', { value })}
              onPress={() => remove(value)}
            />
          }
        />
      ))}
      {current && !values.includes(current) && (
        <Row
          {...adding}
          title={t(`sites.${name}.addCurrent`)}
          subtitle={current}
          onPress={onAddCurrent ?? (() => add(current))}
        />
      )}
      <Row {...adding} title={t(`sites.${name}.addByHand`)} onPress={askForOne} />
    </Group>
  );
}
