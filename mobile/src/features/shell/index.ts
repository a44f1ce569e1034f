export type { NavItem } from './nav-item';
export { NavRail } from './nav-rail';
export { placeSections, type Place } from './place';
export { TabBar } from './tab-bar';
