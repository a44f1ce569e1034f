export { useAuditPlaces } from './places';
