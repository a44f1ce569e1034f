export { PositionNotice } from './position-notice';
export { SiteMap } from './site-map';
export { useSitePlaces } from './places';
