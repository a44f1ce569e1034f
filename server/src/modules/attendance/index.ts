import { write, type Feature } from '#platform/features/index';
import { closeLapsedRecords } from './close-lapsed-records';
import { getStatus, listRecords } from './own-records';
import { checkIn, checkOut } from './punch';

export { checkIn, checkOut };

export const attendanceFeature: Feature = {
  routes: {
    'GET /attendance/status': getStatus,
    'GET /attendance/records': listRecords,
    'POST /attendance/check-in': write(checkIn),
    'POST /attendance/check-out': write(checkOut),
  },
  sweeps: [closeLapsedRecords],
};
