export const operations = {
  updateTitle: 'Update AllOne',
  updateHere: 'This version no longer works with your server. Anything not yet sent is kept.',
  updateElsewhere:
    'This version no longer works with your server. Install the latest one from your app store, or ask your HR admin. Anything not yet sent is kept.',
  update: 'Update now',
} as const;
