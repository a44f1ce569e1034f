import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../server/src/testing/api-client';
import { imageFile, pdfFile } from '../server/src/testing/files';
import { temporaryFolder } from '../server/src/testing/temporary-folder';
import { ROOT } from './lib/root';
import { runQuietly, start, stop } from './lib/run';

async function install(source) {
  const cwd = await temporaryFolder();
  const project = { allowScripts: { 'better-sqlite3': true } };
  await writeFile(path.join(cwd, 'package.json'), JSON.stringify(project));
  // Where no prebuilt SQLite driver can be fetched, JOBS has it compiled on all cores.
  await runQuietly('npm', ['install', '--loglevel=error', '--prefix', cwd, source], {
    cwd,
    env: { JOBS: 'max' },
  });
  return path.join(cwd, 'node_modules');
}

async function expectHelpBelow(allone, ...command) {
  const help = await allone(...command, '--help');
  expect(help).toContain(['Usage: allone', ...command].join(' '));
  for (const [, name] of help.split('Commands:')[1]?.matchAll(/^ {2}(?!help)(\S+)/gm) ?? []) {
    await expectHelpBelow(allone, ...command, name);
  }
}

async function expectToServe(modules) {
  for (const tool of ['expo', 'react', 'metro', 'typescript', 'tsx', 'tsdown', '@allone']) {
    expect(existsSync(path.join(modules, tool)), tool).toBe(false);
  }
  expect(await readdir(path.join(modules, 'allone'))).toEqual([
    'README.md',
    'dist',
    'package.json',
  ]);

  const program = path.join(modules, '.bin/allone');
  const options = { cwd: await temporaryFolder(), env: { PORT: '0', LOG_LEVEL: 'warn' } };
  const allone = (...args) => runQuietly(program, args, options);
  await expectHelpBelow(allone);

  const server = start(program, ['serve'], { ...options, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => stop(server));
  const [url] = String(await once(server.stdout, 'data')).match(/http:\S+/);

  const page = await (await fetch(`${url}/tasks`, { headers: { accept: 'text/html' } })).text();
  expect((await fetch(`${url}${page.match(/<script src="([^"]+)"/)[1]}`)).status).toBe(200);

  const { login, temporaryPassword: password } = JSON.parse(
    await allone(
      ...['company', 'create', '--code', 'ACME', '--name', 'Acme', '--timezone', 'Asia/Tokyo'],
      ...['--admin-email', 'hr@acme.example', '--json'],
    ),
  );
  const clientWith = (token) =>
    createApiClient(
      () => url,
      () => token,
    );
  const body = { companyCode: 'ACME', login, password };
  const { accessToken } = await clientWith().call('POST /auth/login', { body });
  const { call } = clientWith(accessToken);
  const newPassword = 'correct horse battery';
  await call('POST /auth/change-password', { body: { currentPassword: password, newPassword } });

  // These need the native libraries, the WebAssembly and the workers.
  await call('POST /media', { file: await imageFile() });
  await call('POST /media', { file: pdfFile(), query: { kind: 'pdf' } });
  await call('POST /users/import', {
    file: { name: 'staff.csv', bytes: 'Employee code,Full name\n7,An Le\n' },
  });

  await allone('backup', 'all.tar.gz');
  expect(await allone('restore', 'all.tar.gz', '--check')).toContain('It holds ACME');
}

const sources = {
  async tarball() {
    const folder = await temporaryFolder();
    await runQuietly('npm', ['pack', '--pack-destination', folder]);
    const [tarball] = await readdir(folder);
    return path.join(folder, tarball);
  },
  // The last commit. npm installs the build tools aside and builds everything, which takes minutes.
  git: async () => `git+${pathToFileURL(ROOT)}`,
};

const { FROM = 'tarball' } = process.env;

test(`an install from ${FROM} gives a command that serves from any folder`, async () => {
  await expectToServe(await install(await sources[FROM]()));
});
