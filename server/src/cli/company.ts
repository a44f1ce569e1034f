import { createInterface } from 'node:readline';
import type { Company } from '@allone/domain/company';
import { companyCode } from '@allone/domain/company/contract';
import { email } from '@allone/domain/staff/contract';
import { requiredText } from '@allone/domain/wire';
import { isZoneName } from '@allone/domain/zones';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import type { App } from '#app/open-app';
import { resetAdminPassword } from '#modules/accounts/index';
import {
  createCompany,
  describeCompany,
  setContractStatus,
  type NewCompany,
} from '#modules/company/index';
import { eraseCompany } from '#platform/erase-company';
import { OperatorError } from '#platform/errors';
import { requireCompany, withApp } from './with-app';

const timezone = z.string().refine(isZoneName, 'Use an IANA name such as Europe/Berlin');

const checkedBy = (schema: z.ZodType<string>) => (value: string) => {
  const parsed = schema.safeParse(value);
  if (!parsed.success) throw new InvalidArgumentError(parsed.error.issues[0]?.message ?? '');
  return parsed.data;
};

export const companyCommand = new Command('company').description('Manage the client companies');

companyCommand
  .command('create')
  .description('Create a company with its first HR admin')
  .requiredOption('--code <code>', 'what its staff type at sign-in', checkedBy(companyCode))
  .requiredOption('--name <name>', "the company's name", checkedBy(requiredText(100)))
  .requiredOption('--timezone <zone>', 'such as Asia/Ho_Chi_Minh', checkedBy(timezone))
  .requiredOption('--admin-email <email>', "the HR admin's login", checkedBy(email))
  .option('--admin-name <name>', "the HR admin's name", checkedBy(requiredText(120)), 'HR admin')
  .option('--json', 'print the result as JSON')
  .action(({ json, ...fields }: NewCompany & { json?: true }) =>
    withApp(async ({ services }) => {
      const { company, admin } = await createCompany(services, fields);
      const { email: login, temporaryPassword } = admin;
      if (json) {
        console.log(JSON.stringify({ companyId: company.id, login, temporaryPassword }));
        return;
      }
      console.log(`Created ${company.name}. Its HR admin signs in within 14 days with:`);
      printSignIn(company.code, fields.adminEmail, temporaryPassword);
    }),
  );

companyCommand
  .command('suspend <code>')
  .description("Keep a company's staff out. Its data stays")
  .action((code: string) => changeContract(code, 'suspended'));

companyCommand
  .command('resume <code>')
  .description("Let a suspended company's staff back in")
  .action((code: string) => changeContract(code, 'active'));

companyCommand
  .command('list')
  .description('List the companies')
  .option('--json', 'print the result as JSON')
  .action(({ json }: { json?: true }) =>
    withApp(async ({ services }) => {
      const companies = [];
      for (const company of await services.companies.all()) {
        companies.push(await describeCompany(services.unattended(company)));
      }
      if (json) return console.log(JSON.stringify(companies));
      if (companies.length === 0) return console.log('There are no companies yet');
      for (const { code, name, contractStatus, timezone, people, admins } of companies) {
        console.log(`${code}: ${name} (${contractStatus})`);
        console.log(`  People     ${people}`);
        console.log(`  Time zone  ${timezone}`);
        console.log(`  HR admins  ${admins.join(', ')}`);
      }
    }),
  );

companyCommand
  .command('reset-admin <code>')
  .description("Give a company's HR admin a new temporary password")
  .option('--login <login>', 'which HR admin, where there are several')
  .option('--json', 'print the result as JSON')
  .action((code: string, options: { login?: string; json?: true }) =>
    withApp(async (app) => {
      const company = await requireCompany(app, code);
      const { fullName, email, employeeCode, temporaryPassword } = await app.services
        .unattended(company)
        .write((change) => resetAdminPassword(change, options.login));
      const login = email ?? employeeCode;
      if (options.json) {
        console.log(JSON.stringify({ companyId: company.id, login, temporaryPassword }));
        return;
      }
      console.log(`${fullName} is signed out everywhere, and signs in within 14 days with:`);
      printSignIn(company.code, login, temporaryPassword);
    }),
  );

companyCommand
  .command('delete <code>')
  .description('Erase a suspended company with all its data and files, for good')
  .option('--confirm <code>', 'the code again, in place of the question')
  .action((code: string, { confirm }: { confirm?: string }) =>
    withApp(async (app) => {
      const company = await requireSuspended(app, code);
      const typed = confirm ?? (await ask(`This erases ${company.name} for good. Type its code: `));
      if (typed.trim().toUpperCase() !== company.code) {
        throw new OperatorError(`That is not ${company.code}, so nothing was deleted`);
      }
      // Somebody may have resumed it while the question stood open.
      await requireSuspended(app, code);

      await eraseCompany(app.database, app.services.media, company.id);
      console.log(`${company.code} is deleted`);
    }),
  );

async function requireSuspended(app: App, code: string) {
  const company = await requireCompany(app, code);
  if (company.contractStatus === 'suspended') return company;
  throw new OperatorError(`Suspend ${company.code} before deleting it`);
}

/** The next line of input, or nothing once that has ended. */
async function ask(question: string) {
  process.stdout.write(question);
  const lines = createInterface({ input: process.stdin });
  const answer = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return answer.done ? '' : answer.value;
}

function printSignIn(companyCode: string, login: string, temporaryPassword: string) {
  console.log(`  Company code        ${companyCode}`);
  console.log(`  Login               ${login}`);
  console.log(`  Temporary password  ${temporaryPassword}`);
}

function changeContract(code: string, status: Company['contractStatus']) {
  return withApp(async (app) => {
    const company = await requireCompany(app, code);
    await app.services.unattended(company).write((change) => setContractStatus(change, status));
    console.log(`${company.code} is ${status}`);
  });
}
