export { serverNow, useClock, useNow } from './clock';
export { formatDate, formatDuration, formatMonth } from './formats';
export { useCompanyTime } from './use-company-time';
