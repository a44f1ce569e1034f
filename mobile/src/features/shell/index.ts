export type { NavItem } from './nav-item';
export { NavRail } from './nav-rail';
export { TabBar } from './tab-bar';
