import { Command } from 'commander';
import type { Functions } from 'firebase/functions';
import { connectOperator } from './connectOperator';
import { importCommand } from './importCommand';
import { reportsCommand } from './reportsCommand';
import { operatorTarget } from './target';

const program = new Command('operator')
  .description('The Houselights back office')
  .option('--project <id>', 'the Firebase project (default: the local emulators)');

const connect = (): Promise<Functions> => connectOperator(operatorTarget(program.opts().project));

program
  .addCommand(importCommand(connect))
  .addCommand(reportsCommand(connect))
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
