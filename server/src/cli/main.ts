import { Command } from 'commander';
import { addAccountCommands } from './accounts';
import { addBackupCommands } from './backups';
import { explain } from './explain';
import { addForecastCommands } from './forecasts';
import { addReportCommands } from './reports';
import { addServeCommand } from './serve';
import { addStylistCommands } from './stylists';

const errorLine = (message: string) => `lookbook: ${message.trim().replace(/\s*\n\s*/g, ' ')}\n`;

const program = new Command('lookbook')
  .description('Runs and looks after a Personal Style Lookbook server.')
  .addHelpText('after', '\nSettings come from the environment: see docs/operating.md.')
  .configureOutput({
    outputError: (message, write) => write(errorLine(message.replace(/^error: /, ''))),
  });

addServeCommand(program);
addStylistCommands(program);
addAccountCommands(program);
addReportCommands(program);
addForecastCommands(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  process.stderr.write(errorLine(explain(error)));
  process.exitCode = 1;
}
