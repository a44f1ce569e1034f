import { Command } from 'commander';
import { recentCrashes } from '#modules/operations/index';
import { requireCompany, withApp } from './with-app';

export const crashesCommand = new Command('crashes')
  .description(
    "Print the apps' crash reports, newest first in each company, one JSON object a line",
  )
  .option('--company <code>', 'only this company')
  .action(({ company: code }: { company?: string }) =>
    withApp(async (app) => {
      const { services } = app;
      const companies = code ? [await requireCompany(app, code)] : await services.companies.all();
      for (const company of companies) {
        for (const crash of await recentCrashes(services.unattended(company))) {
          console.log(JSON.stringify({ company: company.code, ...crash }));
        }
      }
    }),
  );
