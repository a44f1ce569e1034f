export { useApprovalPlaces } from './places';
