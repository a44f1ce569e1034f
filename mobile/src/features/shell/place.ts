import type { Ability } from '@allone/domain/permissions';

import type { NavItem } from './nav-item';

/** A row of More's menu. */
export interface Place extends NavItem {
  section: 'work' | 'company' | 'admin';
  /** Who sees it. Left out, everyone does. */
  ability?: Ability;
  /** On a wide screen it is in the rail too. */
  inRail?: boolean;
}
