export { serverNow, useClock, useNow } from './clock';
export { formatDate, formatDuration, formatMonth, formatRange } from './formats';
export { useCompanyTime } from './use-company-time';
