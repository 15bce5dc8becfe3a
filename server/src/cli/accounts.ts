import type { Command } from 'commander';
import { issueResetCode } from '../accounts/passwords';
import { addCommand, type DataFlag, withExistingData } from './command';

export function addAccountCommands(program: Command): void {
  addCommand(
    program,
    'reset-code <email>',
    'print a code that sets a new password, once, within a day',
  ).action(async (email: string, flags: DataFlag) => {
    console.log(await withExistingData(flags, context => issueResetCode(context, email)));
  });
}
