export const frame = {
  notFound: 'Page not found',
  notFoundHelp: 'The link may be mistyped or out of date.',
  goHome: 'Go to Home',
} as const;
