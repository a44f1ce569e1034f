export const notifications = {
  title: 'Notifications',
  unread: 'Unread',
  markAll: 'Mark all as read',
  emptyTitle: 'Nothing new',
  emptyMessage: 'Tasks, requests and documents that need you will show up here.',
  unknownKind: 'Something needs your attention',
  gone: 'No longer available',
  allowPrompt: 'Hear of these while you work in another window.',
  allow: 'Turn on',
} as const;
