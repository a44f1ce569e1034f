export const dashboard = {
  title: 'Dashboard',
  summary: 'Your company today, live',
  attendanceToday: 'Attendance today',
  present: 'Present',
  late: 'Late',
  ofThosePresent: 'of those present',
  ofHeadcount_one: 'of {{count}} person',
  ofHeadcount_other: 'of {{count}} people',
  live: 'Live',
  asOf: 'As of {{time}}',
} as const;
