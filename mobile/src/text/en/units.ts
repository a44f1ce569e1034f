export const units = {
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  metres: '{{metres}} m',
  kilometres: '{{kilometres}} km',
} as const;
