import type { Company } from '@allone/domain/company';
import { companyCode } from '@allone/domain/company/contract';
import { email } from '@allone/domain/staff/contract';
import { requiredText } from '@allone/domain/wire';
import { isZoneName } from '@allone/domain/zones';
import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { createCompany, setContractStatus, type NewCompany } from '#modules/company/index';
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
      console.log(`  Company code        ${company.code}`);
      console.log(`  Login               ${login}`);
      console.log(`  Temporary password  ${temporaryPassword}`);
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

function changeContract(code: string, status: Company['contractStatus']) {
  return withApp(async (app) => {
    const company = await requireCompany(app, code);
    await app.services.unattended(company).write((change) => setContractStatus(change, status));
    console.log(`${company.code} is ${status}`);
  });
}
