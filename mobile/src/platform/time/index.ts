export { serverNow, useClock, useNow } from './clock';
export { formatDate, formatDuration, formatMonth, formatRange } from './formats';
export { linkedDate } from './linked-date';
export { useCompanyTime } from './use-company-time';
export { useStamp } from './use-stamp';
