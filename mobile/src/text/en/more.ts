export const more = {
  sections: { work: 'Work', company: 'Company', admin: 'Admin' },
  account: 'Account',
  openProfile: '{{name}}, open your profile',
  theme: 'Theme',
  themes: { system: 'Same as device', light: 'Light', dark: 'Dark' },
} as const;
