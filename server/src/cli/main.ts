#!/usr/bin/env node
import { Command } from 'commander';
import { OperatorError, Refusal } from '#platform/errors';
import { companyCommand } from './company';
import { serveCommand } from './serve';

const program = new Command('allone')
  .description('Runs and administers an AllOne server. Settings come from the environment.')
  .addCommand(serveCommand)
  .addCommand(companyCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError || error instanceof Refusal)) throw error;
  program.error(`allone: ${error.message}`);
}
