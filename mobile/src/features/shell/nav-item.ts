import type { Href } from 'expo-router';

import type { Glyph } from '@/ui/icon';

export interface NavItem {
  href: Href & string;
  label: string;
  icon: Glyph;
  badge?: number;
  /** Other routes that it stands for. The empty one stands for all that no item holds. */
  covers?: readonly string[];
}

/** The item whose route holds the path; of several, the most specific. */
export function activeItem(items: readonly NavItem[], pathname: string): NavItem | undefined {
  return items
    .flatMap((item) => [item.href, ...(item.covers ?? [])].map((route) => ({ item, route })))
    .filter(({ route }) => pathname === route || pathname.startsWith(`${route}/`))
    .sort((a, b) => b.route.length - a.route.length)[0]?.item;
}
