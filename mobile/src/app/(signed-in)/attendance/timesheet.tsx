export { TimesheetScreen as default } from '@/features/attendance/timesheet-screen';
