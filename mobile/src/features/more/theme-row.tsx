import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';

import { t } from '@/text';
import { OptionSheet } from '@/ui/overlay/option-sheet';
import { Row } from '@/ui/row';
import { useThemePreference } from '@/ui/theme/preference';

const themes = ['system', 'light', 'dark'] as const;

export function ThemeRow() {
  const { preference, setPreference } = useThemePreference();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Row
        icon={SunMoon}
        tone="neutral"
        title={t('more.theme')}
        value={t(`more.themes.${preference}`)}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        open={open}
        onClose={() => setOpen(false)}
        title={t('more.theme')}
        options={themes.map((value) => ({ value, label: t(`more.themes.${value}`) }))}
        value={preference}
        onSelect={setPreference}
      />
    </>
  );
}
