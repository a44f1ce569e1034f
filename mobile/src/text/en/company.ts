export const company = {
  title: 'Company settings',
  name: 'Name',
  browserCheckIn: 'Check in from a browser',
  browserCheckInHelp:
    'A browser cannot tell a faked position from a real one. Such check-ins are marked on the record.',
  timezone: 'Time zone',
  fixedHelp:
    'These two were set when the company was created. Every day and shift counts in this zone.',
  saved: 'Settings saved',
} as const;
