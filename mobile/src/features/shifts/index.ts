export { useShiftBackground } from './background';
export { useShiftPlaces } from './places';
export { FreePeople } from './slot/free-people';
