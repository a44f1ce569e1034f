export { useStaffPlaces } from './places';
