import type { Command } from 'commander';
import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { sweepImages } from '../images/sweep';
import {
  addCommand,
  type DataFlag,
  settingsFor,
  stopSignal,
  withData,
  withExistingData,
} from './command';

export function addBackupCommands(program: Command): void {
  addCommand(
    program,
    'backup <file>',
    'write all records and images to one file; servers may be running',
  ).action(async (file: string, flags: DataFlag) => {
    const { records, images, missingKeys } = await withExistingData(flags, context =>
      backUp(context, file, stopSignal()),
    );
    console.log(`Backed up to ${file}. Records: ${records}. Images: ${images}.`);
    if (missingKeys.length === 0) return;
    const lost = `${missingKeys.length}, such as ${missingKeys[0]}`;
    throw new Error(`The backup lacks images that are missing from storage: ${lost}.`);
  });

  addCommand(program, 'restore <file>', 'load a backup; stop every server first')
    .option('--force', 'replace the data that is already there')
    .action(async (file: string, flags: DataFlag & { force?: boolean }) => {
      await restore(settingsFor(flags), file, { force: flags.force, signal: stopSignal() });
      console.log(`Restored from ${file}.`);
      await withData(flags, sweepImages);
    });
}
