import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { afterAll, expect, test } from 'vitest';
import config from '../../eslint.config.js';

const root = mkdtempSync(path.join(tmpdir(), 'allone-lint-'));
afterAll(() => rmSync(root, { recursive: true }));

for (const [file, code] of [
  ['server/src/modules/tasks/create.ts', "import '#modules/staff/index';"],
  ['server/src/modules/home/read.ts', "import '../tasks/index';"],
  ['server/src/modules/tasks/create.test.ts', "import '#modules/chat/index';"],
  ['mobile/src/features/tasks/parts/row.tsx', "import '@/features/staff';"],
]) {
  mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
  writeFileSync(path.join(root, file), code);
}

const eslint = new ESLint({
  cwd: root,
  overrideConfigFile: true,
  overrideConfig: [
    ...config,
    typescript.configs.disableTypeChecked,
    { rules: { 'allone/raw-text': 'off' }, settings: { react: { version: '19' } } },
  ],
});

async function complaints(file, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath: path.join(root, file) });
  return messages.map(({ ruleId, messageId }) =>
    ruleId === 'allone/boundaries' ? messageId : ruleId,
  );
}

const RULE = 'domain/src/tasks/move.ts';
const MODULE = 'server/src/modules/staff/list.ts';
const SCREEN = 'mobile/src/features/staff/staff-screen.tsx';
const ROUTE = 'mobile/src/app/staff.tsx';

test.each([
  [RULE, "import 'node:fs';", 'no-restricted-imports'],
  [RULE, "import 'react';", 'no-restricted-imports'],
  [RULE, "fetch('/');", 'no-restricted-globals'],
  [RULE, 'Date.now();', 'no-restricted-syntax'],
  [RULE, "import '../staff/roles';", 'notPublic'],
  [RULE, "import '../../../server/src/platform/clock';", 'otherWorkspace'],
  ['server/src/platform/http/app.ts', "import '#modules/staff/index';", 'upward'],
  ['server/src/platform/http/app.ts', "import '../../modules/staff/index';", 'upward'],
  ['server/src/app/modules.ts', "import '#modules/staff/list';", 'notPublic'],
  [MODULE, "export * from '#modules/chat/send';", 'notPublic'],
  [MODULE, "await import('../chat/send');", 'notPublic'],
  [MODULE, "import '#modules/tasks/index';", 'cycle'],
  [MODULE, "import '#modules/home/index';", 'cycle'],
  [MODULE, "import '#app/modules';", 'composition'],
  [MODULE, "import '#testing/index';", 'testSupport'],
  [MODULE, "import 'pg';", 'no-restricted-imports'],
  [MODULE, "import 'better-sqlite3';", 'no-restricted-imports'],
  [MODULE, "import '#platform/database/open-database';", 'no-restricted-imports'],
  [MODULE, "import '../../platform/database/sqlite';", 'no-restricted-imports'],
  [MODULE, 'Date.now();', 'no-restricted-syntax'],
  [MODULE, 'export const now = new Date();', 'no-restricted-syntax'],
  ['mobile/src/ui/row.tsx', "export * from '@/features/staff';", 'upward'],
  ['mobile/src/platform/api.ts', "export * from '@/features/staff';", 'upward'],
  [ROUTE, "export * from '@/features/staff/queries';", 'notPublic'],
  [SCREEN, "export * from '@/features/chat/chat-screen';", 'notPublic'],
  [SCREEN, "export * from '@/features/tasks';", 'cycle'],
  [SCREEN, "export { House } from 'lucide-react-native';", 'no-restricted-imports'],
  [SCREEN, "export { format } from 'date-fns';", 'no-restricted-imports'],
  [SCREEN, "export { StyleSheet } from 'react-native';", 'no-restricted-imports'],
  [SCREEN, 'export const id = crypto.randomUUID();', 'no-restricted-globals'],
  [SCREEN, 'export const { origin } = location;', 'no-restricted-globals'],
  [SCREEN, 'export const system = Platform.OS;', 'no-restricted-properties'],
  [SCREEN, "import './queue';", 'no-restricted-syntax'],
  [SCREEN, "import {} from '../staff/queue';", 'no-restricted-syntax'],
  [ROUTE, "import '@/platform/start';", 'no-restricted-syntax'],
])('%s may not: %s', async (file, code, complaint) => {
  expect(await complaints(file, code)).toEqual([complaint]);
});

test.each([
  [RULE, "import 'zod'; import '../staff/index'; import '../staff/contract';"],
  [MODULE, "import '#modules/chat/index'; import './parts/row'; import '#platform/clock';"],
  [MODULE, 'export const start = new Date(0);'],
  ['server/src/modules/chat/send.ts', "import '#modules/tasks/index';"],
  ['server/src/modules/staff/list.test.ts', "import '#testing/index'; import '../tasks/index';"],
  ['server/src/cli/main.ts', "import '#modules/staff/index'; import '#app/modules';"],
  [ROUTE, "export { StaffScreen as default } from '@/features/staff/staff-screen';"],
  [
    SCREEN,
    "import 'lucide-react-native/icons/house'; export * from '@/features/chat'; export * from '@/ui';",
  ],
])('%s may: %s', async (file, code) => {
  expect(await complaints(file, code)).toEqual([]);
});
