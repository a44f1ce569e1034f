export const shell = {
  navigation: 'Main navigation',
  home: 'Home',
  chat: 'Chat',
  tasks: 'Tasks',
  feed: 'Feed',
  more: 'More',
} as const;
