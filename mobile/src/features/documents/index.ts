export { useDocumentPlaces } from './places';
