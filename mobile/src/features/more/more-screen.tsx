import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';

import { askToSignOut } from '@/features/accounts';
import type { Place } from '@/features/shell';
import { t } from '@/text';
import { Badge } from '@/ui/badge';
import { Columns } from '@/ui/columns';
import { Group } from '@/ui/group';
import { Pressable } from '@/ui/pressable';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ROW_HEIGHT } from '@/ui/theme/metrics';

import { AccountCard } from './account-card';
import { ClearCacheRow } from './clear-cache-row';
import { usePlaces } from './places';
import { ThemeRow } from './theme-row';

const sectionTones = { work: 'brand', company: 'info', admin: 'warning' } as const;

export function MoreScreen() {
  const places = usePlaces();
  const menu = (section: Place['section']) => (
    <Menu section={section} places={places.filter((place) => place.section === section)} />
  );

  return (
    <Screen title={t('shell.more')} back={false} width="wide">
      <AccountCard />
      <Columns
        first={
          <>
            {menu('work')}
            {menu('company')}
          </>
        }
        second={
          <>
            {menu('admin')}
            <AccountMenu />
          </>
        }
      />
    </Screen>
  );
}

function AccountMenu() {
  return (
    <>
      <Group title={t('more.account')} inset={68}>
        <ThemeRow />
        <Row
          icon={KeyRound}
          tone="neutral"
          title={t('accounts.changePassword')}
          onPress={() => router.push('/change-password')}
        />
        <Row
          icon={MonitorSmartphone}
          tone="neutral"
          title={t('accounts.devices.title')}
          onPress={() => router.push('/devices')}
        />
        <ClearCacheRow />
      </Group>
      <Group>
        <Pressable minHeight={ROW_HEIGHT} justifyContent="center" onPress={askToSignOut}>
          <Text tone="danger" textAlign="center">
            {t('accounts.signOut')}
          </Text>
        </Pressable>
      </Group>
    </>
  );
}

function Menu({ section, places }: { section: Place['section']; places: Place[] }) {
  if (places.length === 0) return null;
  return (
    <Group title={t(`more.sections.${section}`)} inset={68}>
      {places.map(({ href, label, icon, badge }) => (
        <Row
          key={label}
          icon={icon}
          tone={sectionTones[section]}
          title={label}
          trailing={<Badge count={badge ?? 0} />}
          onPress={() => router.push(href)}
        />
      ))}
    </Group>
  );
}
