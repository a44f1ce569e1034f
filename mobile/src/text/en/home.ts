export const home = {
  morning: 'Good morning',
  afternoon: 'Good afternoon',
  evening: 'Good evening',

  todaysShift: 'Today’s shift: {{times}}',
  lastNightsShift: 'Last night’s shift: {{times}}',
  halfDayLeave: 'Half a day of leave',
  onLeave: 'On leave today',
  noShift: 'No shift today',
  nextShift: 'Next: {{date}}, {{times}}',

  waiting: 'Waiting for you',
  openTasks: 'Open tasks',
  overdue: '{{count}} overdue',
  unread: 'Unread chats',
  toSign: 'To sign',
  approvals: 'Approvals waiting',
  toReview: 'Tasks to review',

  setUp: {
    title: 'Set up your company',
    done: 'Done',
    hide: 'Hide this list',
    site: 'Add a work site',
    siteHelp: 'Where people may check in',
    people: 'Add your people',
    peopleHelp: 'One by one, or from a spreadsheet',
    hours: 'Set working hours',
    hoursHelp: 'So that late and absent mean something',
    checkIn: 'Try a check-in',
    checkInHelp: 'It shows on the dashboard at once',
  },
} as const;
