import { useStyle, type StackStyleBase, type WithThemeValues } from '@tamagui/core';
import type { ViewStyle } from 'react-native';

// A phone has no classes to share. See the web twin.

export function flatten<Styled>(component: Styled): Styled {
  return component;
}

/** Tamagui's style props, as the `style` of one of React Native's own views. */
export function useViewStyle(props: WithThemeValues<StackStyleBase>): ViewStyle {
  return useStyle(props, { resolveValues: 'value', noMedia: true }) as ViewStyle;
}
