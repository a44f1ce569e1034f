export { useShiftBackground } from './background';
export { useShiftPlaces } from './places';
export { TodayShiftRow } from './today-shift-row';
