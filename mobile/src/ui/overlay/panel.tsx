import { useEffect, useLayoutEffect, useState } from 'react';
import { Animated, Easing, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusReturn } from '../focus';
import { InsetGroups } from '../group';
import { AboveKeyboard } from '../keyboard';
import { mayAnimate } from '../motion';
import { YStack } from '../stack';
import { radius, space } from '../theme/metrics';
import { useColors } from '../theme/use-colors';
import { useContentWidth } from '../use-content-width';
import { useIsWide } from '../use-is-wide';
import { Layer, type LayerProps } from './layer';

interface PanelProps extends LayerProps {
  /** A dialog is always centred. Sheets rise from the bottom of a phone. */
  shape: 'dialog' | 'sheet' | 'tallSheet';
  /** Whether a tap on the scrim closes it. */
  dismissible?: boolean;
}

/** The scrim and the rounded box under every sheet and dialog. */
export function Panel({ shape, dismissible = true, label, onClose, children }: PanelProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const centred = useIsWide() || shape === 'dialog';
  const maxWidth = useContentWidth('narrow');
  const entrance = useEntrance();
  useFocusReturn();
  const rise = entrance.interpolate({ inputRange: [0, 1], outputRange: [centred ? 8 : 64, 0] });

  return (
    <Layer label={label} onClose={onClose}>
      {shape !== 'dialog' && <PutAwayKeyboard />}
      <Animated.View
        aria-hidden
        style={[styles.scrim, { backgroundColor: colors.scrim, opacity: entrance }]}
        onStartShouldSetResponder={() => dismissible}
        onResponderRelease={onClose}
      />
      <AboveKeyboard>
        <YStack
          flex={1}
          pointerEvents="box-none"
          alignItems="center"
          justifyContent={centred ? 'center' : 'flex-end'}
          paddingTop={insets.top + space.xl}
          paddingBottom={centred ? space.xl : 0}
        >
          <Animated.View
            style={[
              centred
                ? { ...styles.centred, maxWidth }
                : { ...styles.docked, paddingBottom: insets.bottom },
              styles[shape],
              {
                backgroundColor: colors.sheet,
                opacity: entrance,
                transform: [{ translateY: rise }],
              },
              styles.box,
            ]}
          >
            <InsetGroups value={false}>{children}</InsetGroups>
          </Animated.View>
        </YStack>
      </AboveKeyboard>
    </Layer>
  );
}

/** The keyboard below would cover a sheet. As the first child, it spares a sheet's own field. */
function PutAwayKeyboard() {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return null;
}

function useEntrance() {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: mayAnimate() ? 200 : 0,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [progress]);
  return progress;
}

const styles = {
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  box: { flexShrink: 1, overflow: 'hidden' },
  dialog: { width: '84%', maxWidth: 320 },
  sheet: { width: '100%' },
  tallSheet: { width: '100%', height: '85%' },
  centred: { borderRadius: radius.lg },
  docked: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
} as const;
