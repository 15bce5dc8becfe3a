import type { Command } from 'commander';
import { backUp } from '../backup/back-up';
import { type Contents, inspectBackup } from '../backup/contents';
import { DAYS_REPLACED_DATA_KEPT } from '../backup/replaced-data';
import { restore, type RestoreOptions } from '../backup/restore';
import { withBackupSource } from '../backup/source';
import { sweepImages } from '../images/sweep';
import {
  addCommand,
  type DataFlag,
  filledFlag,
  settingsFor,
  stopSignal,
  withExistingData,
} from './command';

const counts = ({ records, imageKeys, accounts, looks, wears }: Contents) =>
  `Records: ${records}. Images: ${imageKeys.size}. Accounts: ${accounts}. Looks: ${looks}. Wears: ${wears}.`;

const lacking = ({ missingKeys }: Contents) =>
  `lacks images that were missing from storage: ${missingKeys.length}, such as ${missingKeys[0]}.`;

async function runBackup(file: string, flags: DataFlag): Promise<void> {
  const signal = stopSignal();
  const { path, contents, setAside } = await withBackupSource(settingsFor(flags), file, storage =>
    backUp(storage, file, { signal }),
  );
  console.log(`Backed up to ${path}. ${counts(contents)}`);
  if (setAside) {
    console.log(`The previous file holds changes that a restore undid. It is now ${setAside}.`);
  }
  if (path !== file) throw new Error(`${file} was left alone. ${path} ${lacking(contents)}`);
}

async function runRestore(file: string, flags: DataFlag & RestoreOptions): Promise<void> {
  const backup = await inspectBackup(file);
  const { createdAt, contents } = backup;
  console.log(`This backup was made at ${createdAt}. ${counts(contents)}`);
  if (contents.missingKeys.length > 0) console.error(`Warning: ${file} ${lacking(contents)}`);

  const saved = await restore(settingsFor(flags), backup, { ...flags, signal: stopSignal() });
  if (saved) {
    const kept = flags.saveTo ? '' : ` for ${DAYS_REPLACED_DATA_KEPT} days`;
    console.log(`What it replaces is saved${kept} as ${saved.path}. ${counts(saved.contents)}`);
  }
  console.log(`Restored from ${file}. Everybody has to sign in again.`);
  await withExistingData(flags, sweepImages);
}

export function addBackupCommands(program: Command): void {
  addCommand(
    program,
    'backup <file>',
    'write all records and images to one file; servers may be running',
  ).action(runBackup);

  addCommand(program, 'restore <file>', 'load a backup; stop every server first')
    .option('--force', 'replace the data that is already there, after saving it')
    .option('--save-to <file>', 'save that data here, not in the data folder', filledFlag)
    .action(runRestore);
}
