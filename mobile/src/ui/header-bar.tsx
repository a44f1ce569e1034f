import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import type { Action } from './action';
import type { Glyph } from './icon';
import { IconButton } from './icon-button';
import { XStack } from './stack';
import { Text } from './text';
import { TextButton } from './text-button';
import { BAR_TEXT_SCALE, TOUCH_TARGET } from './theme/metrics';

export interface HeaderAction extends Action {
  icon?: Glyph;
  badge?: number;
}

interface HeaderBarProps {
  title: string;
  leading?: ReactNode;
  actions?: readonly HeaderAction[];
}

export function HeaderBar({ title, leading, actions = [] }: HeaderBarProps) {
  // The left side mirrors the actions' width to centre the title, and gives way to a long one.
  const [actionsWidth, setActionsWidth] = useState(TOUCH_TARGET);
  const measure = (event: LayoutChangeEvent) => setActionsWidth(event.nativeEvent.layout.width);

  return (
    <XStack minHeight={TOUCH_TARGET} alignItems="center" paddingHorizontal="$xs">
      <XStack width={actionsWidth} minWidth={TOUCH_TARGET} flexShrink={1000}>
        {leading}
      </XStack>
      <Text
        role="heading"
        aria-level={1}
        variant="heading"
        weight="medium"
        flexGrow={1}
        flexShrink={1}
        textAlign="center"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {title}
      </Text>
      <View
        style={{ flexDirection: 'row', minWidth: TOUCH_TARGET, justifyContent: 'flex-end' }}
        onLayout={measure}
      >
        {actions.map(({ icon, badge, ...action }) =>
          icon ? (
            <IconButton key={action.label} icon={icon} badge={badge} {...action} />
          ) : (
            <TextButton key={action.label} {...action} maxTextScale={BAR_TEXT_SCALE} />
          ),
        )}
      </View>
    </XStack>
  );
}
