#!/usr/bin/env node
import { Command } from 'commander';
import { SETTING_NAMES } from '#platform/config';
import { OperatorError, Refusal } from '#platform/errors';
import { outageOf } from '#platform/outages';
import product from '../../../package.json' with { type: 'json' };
import { backupCommand, restoreCommand } from './backup';
import { companyCommand } from './company';
import { crashesCommand } from './crashes';
import { serveCommand } from './serve';

const program = new Command('allone')
  .description(
    `Runs and administers an AllOne server. Settings come from the environment: ${SETTING_NAMES.join(', ')}.`,
  )
  .version(product.version)
  .addCommand(serveCommand)
  .addCommand(companyCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(crashesCommand);

/** A mistake or a fault of the machine, which a stack trace would not help with. */
function isExplained(error: unknown): error is Error {
  if (error instanceof OperatorError || error instanceof Refusal) return true;
  return error instanceof Error && ('syscall' in error || outageOf(error) !== undefined);
}

try {
  await program.parseAsync();
} catch (error) {
  if (!isExplained(error)) throw error;
  program.error(`allone: ${error.message}`);
}
