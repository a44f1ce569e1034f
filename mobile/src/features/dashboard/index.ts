export { DashboardTile } from './dashboard-tile';
export { useDashboardPlaces } from './places';
