import { use, type ReactNode } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AfterFirstFrame } from './deferred';
import { InsetGroups } from './group';
import { PaneContext } from './pane';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { YStack } from './stack';
import { useContentWidth, type ContentWidth } from './use-content-width';
import { useIsWide } from './use-is-wide';
import { usePullToRefresh } from './use-pull-to-refresh';

interface ScreenProps extends ScreenFrameProps {
  /** Pinned under the header: a search, a period or filters. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, within the gutter: the screen's main button. */
  footer?: ReactNode;
  /** `false` when the content scrolls by itself, as a `List` or a `Table` does. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  width?: ContentWidth;
}

export function Screen({
  toolbar,
  footer,
  scroll = true,
  onRefresh,
  width = 'regular',
  children,
  ...frame
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const column = { width: '100%', maxWidth: useContentWidth(width), alignSelf: 'center' } as const;
  const pane = use(PaneContext);
  const roomy = useIsWide() && !pane.isList;
  const inset = roomy && (scroll || width !== 'full');
  // On a tab, the tab bar is what keeps clear of the home bar.
  const bottomInset = frame.back === false ? 0 : insets.bottom;
  const content = (
    <InsetGroups value={inset}>
      <AfterFirstFrame>{children}</AfterFirstFrame>
    </InsetGroups>
  );

  return (
    <ScreenFrame {...frame} maxWidth={column.maxWidth}>
      <YStack flex={1} paddingBottom={bottomInset}>
        {toolbar && <YStack {...column}>{toolbar}</YStack>}
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            // A desktop's main button follows the content, where a phone's stays under the thumb.
            style={roomy && footer ? { flexGrow: 0 } : undefined}
            contentContainerStyle={{ flexGrow: 1 }}
            refreshControl={pull && <RefreshControl {...pull} />}
          >
            <YStack
              {...column}
              flexGrow={1}
              gap="$sm"
              paddingHorizontal={inset ? '$md' : 0}
              paddingBottom={footer ? '$sm' : '$xl'}
            >
              {content}
            </YStack>
          </ScrollView>
        ) : (
          <YStack {...column} flex={1} paddingHorizontal={inset ? '$md' : 0}>
            {content}
          </YStack>
        )}
        {footer && (
          <YStack
            {...column}
            gap="$sm"
            paddingHorizontal={inset ? '$md' : '$lg'}
            paddingVertical="$md"
          >
            <AfterFirstFrame>{footer}</AfterFirstFrame>
          </YStack>
        )}
      </YStack>
    </ScreenFrame>
  );
}
