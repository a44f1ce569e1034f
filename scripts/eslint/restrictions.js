// What each part of the code may not use. ESLint replaces a rule's list and never merges it, so
// a narrower block repeats what it shares with a wider one.
const TESTS = ['**/*.test.*', '*/src/testing/**'];

const DATE_FNS_BARREL = { name: 'date-fns', message: 'Import one function: date-fns/format.' };

const readsTheClock = (message) =>
  [
    "MemberExpression[object.name='Date'][property.name='now']",
    'NewExpression[callee.name=/^(TZ)?Date$/][arguments.length=0]',
    "CallExpression[callee.name='Date']",
  ].map((selector) => ({ selector, message }));

const domain = {
  files: ['domain/src/**'],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [DATE_FNS_BARREL],
        patterns: [
          {
            regex: '^(?!\\.|(@allone/domain|@date-fns/tz|date-fns|es-toolkit|zod)(/|$))',
            message: 'The domain is pure: no Node, React or I/O.',
          },
        ],
      },
    ],
    'no-restricted-globals': [
      'error',
      ...['console', 'fetch', 'performance', 'process', 'setInterval', 'setTimeout'],
    ],
    'no-restricted-syntax': ['error', ...readsTheClock('Take the time as an argument.')],
  },
};

const server = {
  files: ['server/src/**'],
  rules: { 'no-restricted-imports': ['error', DATE_FNS_BARREL] },
};

const serverModules = {
  files: ['server/src/modules/**'],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [DATE_FNS_BARREL],
        patterns: [
          {
            regex: '^(better-sqlite3|pg)(/|$)|platform/database/(sqlite|postgres|open-database)$',
            message: 'A module gets only the handle that is scoped to its company.',
          },
        ],
      },
    ],
    'no-restricted-syntax': ['error', ...readsTheClock('Read the injected clock.')],
  },
};

const APP_IMPORTS = [
  DATE_FNS_BARREL,
  { name: 'lucide-react-native', message: 'Import one icon: lucide-react-native/icons/house.' },
  { name: 'react-native', importNames: ['StyleSheet'], message: 'Style with Tamagui.' },
  {
    name: 'react-native',
    importNames: ['FlatList', 'SectionList', 'VirtualizedList'],
    message: 'Use List. The web build leaves these out.',
  },
];

const BARE_IMPORT = {
  selector: 'ImportDeclaration[specifiers.length=0][source.value=/^(\\.|@\\W|@allone)/]',
  message: 'A bare import hides its effect. Import a function and call it.',
};

const POLLED_LAYOUT = {
  selector: "JSXOpeningElement[name.name=/^([XY]Stack|Text)$/] > [name.name='onLayout']",
  message: 'In a browser Tamagui would poll at every frame. Measure a View from react-native.',
};

const app = {
  files: ['mobile/src/**'],
  rules: {
    'no-restricted-imports': [
      'error',
      { paths: APP_IMPORTS.map((banned) => ({ ...banned, allowTypeImports: true })) },
    ],
    'no-restricted-syntax': ['error', BARE_IMPORT, POLLED_LAYOUT],
  },
};

const NO_BRANCHING = 'Put the difference behind a module with a .web twin.';

const appFeatures = {
  files: ['mobile/src/{app,features}/**'],
  ignores: TESTS,
  rules: {
    'no-restricted-properties': [
      'error',
      { object: 'Platform', property: 'OS', message: NO_BRANCHING },
      { object: 'Platform', property: 'select', message: NO_BRANCHING },
      { property: 'EXPO_OS', message: NO_BRANCHING },
    ],
  },
};

export const restrictions = [domain, server, serverModules, app, appFeatures];
