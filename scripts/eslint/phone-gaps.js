const missing = (names, message) => names.map((name) => ({ name, message }));

/** What the compiler, Node and Chromium all know, and a phone does not: no test would notice. */
export const phoneGaps = {
  files: ['mobile/src/**'],
  ignores: [
    '**/*.{test,web}.*',
    'mobile/src/testing/**',
    // It runs in a web view.
    'mobile/src/features/documents/viewer/pdf-*',
  ],
  rules: {
    'no-restricted-globals': [
      'error',
      ...missing(
        ['window', 'document', 'navigator', 'location', 'history', 'localStorage', 'indexedDB'],
        'Only a browser has it. Put it in a .web twin.',
      ),
      ...missing(['crypto'], 'Hermes has none. Use expo-crypto.'),
      ...missing(['Intl'], 'Hermes has only parts of it, and rejects some time zones.'),
    ],
  },
};
