export const validation = {
  required: 'Required',
  atLeast: 'Use {{limit}} or more',
  atMost: 'Use {{limit}} or less',
  tooLong: 'This is too long',
  invalid: 'Check this entry',
} as const;
