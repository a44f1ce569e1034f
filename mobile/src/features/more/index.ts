export { usePlaces } from './places';
