export { useLibraryPlaces } from './places';
export { useLibraryBackground } from './background';
