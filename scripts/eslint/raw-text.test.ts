import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Linter } from 'eslint';
import typescript from 'typescript-eslint';
import { afterAll, expect, test } from 'vitest';
import { rawText } from './raw-text.js';

const root = mkdtempSync(path.join(tmpdir(), 'allone-lint-'));
afterAll(() => rmSync(root, { recursive: true }));

const crashing = [
  '<Stack>Hello</Stack>',
  "<Stack><Row />{' '}</Stack>",
  '<Stack><Row /> <Row /></Stack>',
  '<Stack>{title}</Stack>',
  '<Stack>{count && <Row />}</Stack>',
  '<Stack><>{count > 1 ? title : null}</></Stack>',
];
const safe = [
  "<Text>Hello{' '}<>{title}</></Text>",
  '<Stack title={title}>{count > 0 && <Row />}{/* A note */}</Stack>',
  '<Stack>{title && <Row />}</Stack>',
  '<Stack>{node && <Row />}</Stack>',
  '<Stack>\n  {node}\n</Stack>',
];

test('text outside a Text is found, and nothing else', () => {
  const declarations =
    'declare const title: string, count: number, node: string | number | bigint;';
  const element = 'declare namespace JSX { interface Element { key: 1 } }';
  const code = [...crashing, ...safe, declarations, element].join(';\n');
  const file = path.join(root, 'screen.tsx');
  const compilerOptions = { strict: true, jsx: 'preserve', lib: ['es2015'], types: [] };
  writeFileSync(file, code);
  writeFileSync(path.join(root, 'tsconfig.json'), JSON.stringify({ compilerOptions }));

  const config = {
    files: ['*.tsx'],
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: true, tsconfigRootDir: root },
    },
    plugins: { allone: { rules: { 'raw-text': rawText } } },
    rules: { 'allone/raw-text': 'error' },
  };
  const complaints = new Linter({ cwd: root }).verify(code, config, file);
  expect(complaints.map(({ line }) => crashing[line - 1])).toEqual(crashing);
});
