export const staff = {
  nameOfLeaver: '{{name}} (left)',
  search: 'Search people',
} as const;
