export const outbox = {
  notSaved: 'This could not be saved on the device. Free some space and try again.',
} as const;
