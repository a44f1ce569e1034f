import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/text';

import { useScreenFocus } from './focus';
import { goBack } from './go-back';
import { HeaderBar, type HeaderAction } from './header-bar';
import { IconButton } from './icon-button';
import { usePageTitle } from './page';
import { PaneContext } from './pane';
import { ScreenBanner } from './screen-banner';
import { YStack } from './stack';
import { wheelAnywhere } from './wheel';

export interface ScreenFrameProps {
  title: string;
  /** Where Back leads when there is no history. `false` on a tab, which has no Back. */
  back?: Href | false;
  /** At most two. */
  actions?: readonly HeaderAction[];
  hideHeader?: boolean;
  children?: ReactNode;
}

/** The page, header and banner that `Screen` and `FormScreen` share. */
export function ScreenFrame({
  title,
  back = '/',
  actions,
  hideHeader,
  maxWidth,
  children,
}: ScreenFrameProps & { maxWidth?: number }) {
  const insets = useSafeAreaInsets();
  const banner = use(ScreenBanner);
  const pane = use(PaneContext);
  const focusRef = useScreenFocus();
  usePageTitle(pane.detailOpen ? undefined : title);

  const backButton = back !== false && back !== pane.visibleList && (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => goBack(back)} />
  );

  return (
    <YStack
      ref={focusRef}
      {...wheelAnywhere}
      flex={1}
      backgroundColor="$page"
      paddingTop={insets.top}
    >
      {!hideHeader && (
        <YStack width="100%" maxWidth={maxWidth} alignSelf="center">
          <HeaderBar title={title} leading={backButton} actions={actions} />
        </YStack>
      )}
      {banner && <YStack paddingBottom="$sm">{banner}</YStack>}
      {children}
    </YStack>
  );
}
