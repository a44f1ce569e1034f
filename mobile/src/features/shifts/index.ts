export { useShiftPlaces } from './places';
export { useShiftBackground } from './background';
