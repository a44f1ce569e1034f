import {
  getDefaultProps,
  getSplitStyles,
  insertStyleRules,
  mergeProps,
  View,
  type StaticConfig,
} from '@tamagui/core';
import { createElement, type ComponentType } from 'react';

import { themeConfig } from './config';

type Props = Record<string, unknown>;

/** Colours come out as CSS variables, so either theme gives the same classes. */
const THEME = 'light';
const STYLING = { resolveValues: 'auto', isAnimated: false } as const;
const AT_REST = { unmounted: false };

/** Asks Tamagui for the classes of each different set of style props once. */
function createStyler(config: StaticConfig) {
  const known = new Map<string, Props>();

  return (style: Props): Props => {
    // An undefined prop switches a default off, so it must count, and JSON would leave it out.
    const key = JSON.stringify(style) + Object.keys(style).join();
    let attributes = known.get(key);
    if (!attributes) {
      const props = mergeProps(getDefaultProps(config) ?? {}, style);
      const theme = themeConfig.themes[THEME];
      const split = getSplitStyles(props, config, theme, THEME, AT_REST, STYLING);
      insertStyleRules(split?.rulesToInsert ?? {});
      attributes = { ...split?.viewProps };
      known.set(key, attributes);
    }
    return attributes;
  };
}

const ATTRIBUTES = new Set(['children', 'ref', 'role', 'onWheel']);
const isAttribute = (name: string) => ATTRIBUTES.has(name) || name.startsWith('aria-');

/**
 * Draws a styled component as a bare element with Tamagui's classes, as Tamagui's compiler would,
 * but also where props are spread or computed. The full component runs some thirty hooks and works
 * its styles out on every render, so it is kept for a handler or an object among the props.
 */
export function flatten(Styled: ComponentType<Props> & { staticConfig: StaticConfig }) {
  const attributesOf = createStyler(Styled.staticConfig);
  const tag = Styled.staticConfig.isText ? 'span' : 'div';

  return function Flat(props: Props) {
    const attributes: Props = {};
    const style: Props = {};
    for (const name in props) {
      const value = props[name];
      if (isAttribute(name)) attributes[name] = value;
      else if (value instanceof Object) return createElement(Styled, props);
      else style[name] = value;
    }
    return createElement(tag, Object.assign(attributes, attributesOf(style)));
  };
}

const viewAttributesOf = createStyler(View.staticConfig);

/** `$$css` is how react-native-web takes classes that are ready made. */
export function useViewStyle(props: Props) {
  return { $$css: true, tamagui: viewAttributesOf(props).className };
}
