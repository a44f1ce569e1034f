export { useShiftBackground } from './background';
export { useShiftPlaces } from './places';
