import { constants } from 'node:os';
import { Command } from 'commander';
import { sumBy } from 'es-toolkit';
import type { Backup } from '#platform/backup/open-backup';
import { OperatorError } from '#platform/errors';
import { printProgress as progress } from './progress';
import { requireCompany, withApp } from './with-app';

const codesOf = (companies: { code: string }[]) => companies.map(({ code }) => code).join(', ');

/** Exiting, unlike being ended by the signal, clears away the temporary files. */
function exitOnSignals() {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
}

function describeLoss(file: string, lost: string[]) {
  return `${file} lacks ${lost.length} of its files, such as ${lost[0]}. The media store did not have them, or the backup ran without the server's DATA_DIR and S3 settings. The rest can be restored`;
}

function defaultName(company = 'all') {
  const time = new Date().toISOString().slice(0, 19).replaceAll(':', '');
  return `allone-${company.toLowerCase()}-${time}Z.tar.gz`;
}

export const backupCommand = new Command('backup')
  .description(
    'Write every company, or one, with its media to an archive. The server may be running',
  )
  .argument('[file]', 'the archive to create (default: a dated .tar.gz in this folder)')
  .option('--company <code>', "only this company, and none of the server's secrets")
  .action((name: string | undefined, options: { company?: string }) =>
    withApp(async (app) => {
      const company = options.company ? await requireCompany(app, options.company) : undefined;
      const file = name ?? defaultName(company?.code);

      exitOnSignals();
      const { backUp } = await import('#platform/backup/back-up');
      const { companies, rows, files, lost } = await backUp({
        database: app.database,
        media: app.services.media,
        file,
        companyId: company?.id,
        progress,
      });
      console.log(`Backed up ${codesOf(companies)} to ${file}: ${rows} rows, ${files} files`);
      if (lost.length > 0) throw new OperatorError(describeLoss(file, lost));
    }),
  );

interface RestoreOptions {
  company?: string;
  replace?: true;
  check?: true;
}

export const restoreCommand = new Command('restore')
  .description("Check an archive, then add its companies to this server's store, on either engine")
  .argument('<file>', 'an archive from `allone backup`')
  .option('--company <code>', 'only this company of those in the archive')
  .option('--replace', 'overwrite a company that is here already, losing what is newer')
  .option('--check', 'check the archive and list its companies, but change nothing')
  .action(async (file: string, options: RestoreOptions) => {
    exitOnSignals();
    const { withBackup } = await import('#platform/backup/open-backup');
    await withBackup(file, progress, async (backup) => {
      const companies = chosenFrom(backup, options.company);
      const loss = backup.lost.length > 0 && describeLoss(file, backup.lost);
      if (options.check) {
        if (loss) throw new OperatorError(loss);
        console.log(`${file} is whole. It holds ${codesOf(backup.companies)}`);
        return;
      }
      if (loss) console.error(loss);
      await restoreCompanies(backup, companies, options.replace ?? false);
    });
  });

function chosenFrom({ companies }: Backup, code: string | undefined) {
  const chosen = companies.filter((one) => !code || one.code === code.trim().toUpperCase());
  if (chosen.length > 0) return chosen;
  throw new OperatorError(`The archive has no company ${code}. It holds ${codesOf(companies)}`);
}

function restoreCompanies(backup: Backup, companies: Backup['companies'], replace: boolean) {
  return withApp(async ({ database, services: { media } }) => {
    const { restore } = await import('#platform/backup/restore');
    const request = { database, media, companies, replace, progress };
    const { rows, needsRestart } = await restore(backup, request);
    const files = sumBy(companies, (company) => company.files);
    console.log(`Restored ${codesOf(companies)}: ${rows} rows, ${files} files`);
    if (needsRestart) console.log('Restart any server that is running on this store.');
  });
}
