import { requestKinds } from '#modules/approvals/index';
import { notificationSubjects } from '#modules/notifications/index';
import { scheduleChanges } from '#modules/shifts/index';
import { staffChanges } from '#modules/staff/index';
import { write, type Feature } from '#platform/features/index';
import { closeLapsedRecords, lapsedSubjects } from './days/close-lapsed-records';
import { followSchedule } from './days/follow-schedule';
import { followStaff } from './days/follow-staff';
import { getDayStory } from './history/day-story';
import { getMonth, listRecords, listTeam } from './history/months';
import { punchRoute } from './punches/punch';
import { attendanceStatusOf } from './punches/status';
import { clearExceptions } from './requests/clear-exceptions';
import { listExceptions } from './requests/exceptions';
import { decisionSubjects, inboxKinds } from './requests/inbox';
import { requestCorrection, withdrawCorrection } from './requests/request-correction';
import { exportTimesheet } from './timesheet/export-timesheet';
import { listPeriods, lockPeriod, reopenPeriod } from './timesheet/periods';
import { listDepartmentTotals, listTimesheet } from './timesheet/read-timesheet';
import { finishLocks } from './timesheet/store-figures';
import { listUnresolved } from './timesheet/unresolved';

export { daysOf, type StoredDay } from './days/read-days';
export { dayChanges, type DayChange } from './days/settle';
export { countExceptions } from './requests/exceptions';
export { attendanceStatusOf };

// For the sample company.
export { checkIn, checkOut, keepRefused } from './punches/punch';
export { PunchRefused } from './punches/verify-punch';
export { clearException } from './requests/clear-exceptions';
export { requestCorrection };

export const attendanceFeature: Feature = {
  routes: {
    'GET /attendance/status': attendanceStatusOf,
    'POST /attendance/check-in': punchRoute('in'),
    'POST /attendance/check-out': punchRoute('out'),
    'GET /attendance/records': listRecords,
    'GET /attendance/month': getMonth,
    'GET /attendance/day': getDayStory,
    'GET /attendance/team': listTeam,
    'POST /attendance/corrections': write(requestCorrection),
    'POST /attendance/corrections/:id/withdraw': write(withdrawCorrection),
    'GET /attendance/exceptions': listExceptions,
    'POST /attendance/exceptions/clear': clearExceptions,
    'GET /attendance/timesheet': listTimesheet,
    'GET /attendance/timesheet/departments': listDepartmentTotals,
    'GET /attendance/timesheet/export': exportTimesheet,
    'GET /attendance/unresolved': listUnresolved,
    'GET /attendance/periods': listPeriods,
    'POST /attendance/periods': lockPeriod,
    'POST /attendance/periods/:id/reopen': write(reopenPeriod),
  },
  sweeps: [closeLapsedRecords, finishLocks],
  provides: [
    scheduleChanges.provide(followSchedule),
    staffChanges.provide(followStaff),
    notificationSubjects.provide(decisionSubjects),
    notificationSubjects.provide(lapsedSubjects),
    ...inboxKinds.map(requestKinds.provide),
  ],
};
