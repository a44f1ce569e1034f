import { requestKinds } from '#modules/approvals/index';
import { notificationSubjects } from '#modules/notifications/index';
import { handOver, lastShiftEnd, staffChanges } from '#modules/staff/index';
import type { Feature } from '#platform/features/index';
import { leaveRequests } from './leave/decide-leave';
import { endOfLastShift, futurePlaces, releaseLeavers } from './leavers';
import { followDepartments } from './patterns/follow-departments';
import { shiftRequests } from './places/decide-registration';
import { routes } from './routes';
import { subjectSources } from './subjects';

export { shiftsTodayOf } from './roster/own-days';
export { scheduleChanges, type ScheduleChange } from './schedule/changes';
export { schedulesOf, type Schedules } from './schedule/schedules';

// For the sample company.
export { addHoliday } from './leave/holidays';
export { requestLeave } from './leave/request-leave';
export { assignPattern } from './patterns/assign-pattern';
export { createPattern } from './patterns/edit-patterns';
export { register } from './places/register';
export { seatPeople } from './places/seat';
export { publishSlots } from './slots/publish-slots';
export { createTemplate } from './templates/edit-templates';

export const shiftsFeature: Feature = {
  routes,
  provides: [
    requestKinds.provide(shiftRequests),
    requestKinds.provide(leaveRequests),
    staffChanges.provide(followDepartments),
    staffChanges.provide(releaseLeavers),
    handOver.provide(futurePlaces),
    lastShiftEnd.provide(endOfLastShift),
    ...subjectSources.map(notificationSubjects.provide),
  ],
};
