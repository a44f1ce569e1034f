import { Stack } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { LeaveForSignIn } from '@/features/accounts';
import { usePlaces } from '@/features/more';
import { NavRail } from '@/features/shell';
import { useIsOffline } from '@/platform/connectivity';
import { useSession } from '@/platform/session';
import { t } from '@/text';
import { NoticeBar } from '@/ui/notice-bar';
import { sceneLayout } from '@/ui/scenes';
import { ScreenBanner } from '@/ui/screen-banner';
import { XStack, YStack } from '@/ui/stack';
import { useIsWide } from '@/ui/use-is-wide';

import { Background } from './background';
import { useTabs } from './tabs';

/** Everything below this layout can rely on a signed-in person who has set their password. */
export function SignedInLayout() {
  const signedIn = useSession((session) => session.phase === 'signedIn');
  return signedIn ? <Workspace /> : <LeaveForSignIn />;
}

function Workspace() {
  const wide = useIsWide();
  const banner = useIsOffline() && (
    <NoticeBar flush tone="warning" icon={WifiOff} message={t('connection.offline')} />
  );

  return (
    <XStack flex={1} backgroundColor="$page">
      <Background />
      {wide && <Rail />}
      <YStack role="main" flex={1}>
        <ScreenBanner value={banner}>
          <Stack layout={sceneLayout} screenOptions={{ headerShown: false }} />
        </ScreenBanner>
      </YStack>
    </XStack>
  );
}

function Rail() {
  const extras = usePlaces().filter((place) => place.inRail);
  return <NavRail items={useTabs()} extras={extras} />;
}
