import type { Href } from 'expo-router';

import type { Glyph } from '@/ui/icon';

export interface NavItem {
  href: Href & string;
  label: string;
  icon: Glyph;
  badge?: number;
}

/** The item whose route holds the path; of several, the most specific. */
export function activeItem(items: readonly NavItem[], pathname: string): NavItem | undefined {
  return items
    .filter(({ href }) => pathname === href || pathname.startsWith(`${href}/`))
    .sort((a, b) => b.href.length - a.href.length)[0];
}
