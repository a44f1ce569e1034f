export type { NavItem } from './nav-item';
export { NavRail } from './nav-rail';
export type { Place } from './place';
export { TabBar } from './tab-bar';
