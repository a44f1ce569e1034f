import { router, Stack, usePathname, type Href } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';

import { EmptyState } from './empty-state';
import type { Glyph } from './icon';
import { ListPane } from './list-pane';
import { PaneContext } from './pane';
import { sceneLayout } from './scenes';
import { ScreenBanner } from './screen-banner';
import { XStack, YStack } from './stack';
import { useIsWide } from './use-is-wide';

const IndexContent = createContext<ReactNode>(null);

interface SplitViewProps {
  /** The list's own route. */
  href: Href;
  list: ReactNode;
  /** Shown in the detail pane until something is chosen. */
  prompt: string;
  icon?: Glyph;
}

/** A route layout: the list beside its detail on a wide screen, a plain stack on a phone. */
export function SplitView({ href, list, prompt, icon }: SplitViewProps) {
  const wide = useIsWide();
  const pathname = usePathname();
  const banner = use(ScreenBanner);

  return (
    <XStack flex={1}>
      {wide && <ListPane detailOpen={pathname !== href}>{list}</ListPane>}
      <YStack flex={1}>
        <IndexContent value={wide ? <EmptyState icon={icon} message={prompt} /> : list}>
          <PaneContext value={{ visibleList: wide ? href : undefined }}>
            <ScreenBanner value={wide ? null : banner}>
              <Stack
                layout={sceneLayout}
                screenOptions={{ headerShown: false, animation: wide ? 'none' : 'default' }}
              />
            </ScreenBanner>
          </PaneContext>
        </IndexContent>
      </YStack>
    </XStack>
  );
}

/** Opens a row of the list. Beside the list, it takes the place of the detail that is open. */
export function useOpenDetail(): (href: Href) => void {
  const { detailOpen } = use(PaneContext);
  return (href) => (detailOpen ? router.replace(href) : router.push(href));
}

/** The index route of a `SplitView`'s folder. */
export function SplitIndex() {
  return use(IndexContent);
}
