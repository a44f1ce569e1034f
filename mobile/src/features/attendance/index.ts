export { CheckInCard } from './check-in-card';
export { HistoryRow } from './history-row';
export { useAttendancePlaces } from './places';
export { TeamRow } from './team-row';
