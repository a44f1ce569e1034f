export const more = {
  sections: { work: 'Work', company: 'Company', admin: 'Admin' },
  account: 'Account',
  openProfile: '{{name}}, open your profile',
  theme: 'Theme',
  themes: { system: 'Same as device', light: 'Light', dark: 'Dark' },
  cache: {
    clear: 'Clear cache',
    question: 'Clear the cache?',
    help: 'Saved lists, messages and pictures are fetched again when you are online. Drafts, unsent work and offline books stay.',
    confirm: 'Clear',
    cleared: 'Cache cleared',
  },
} as const;
