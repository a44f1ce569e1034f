export const connection = {
  offline: 'Offline. Showing what was saved on this device.',
  unreachable: 'The server cannot be reached. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  serverFault: 'The server could not answer. Try again in a moment.',
  unexpected: 'Something went wrong. Try again.',
} as const;
