export { DashboardTile } from './dashboard-tile';
