export { useCompanyPlaces } from './places';
