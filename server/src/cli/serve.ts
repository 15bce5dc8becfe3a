import { once } from 'node:events';
import type { Command } from 'commander';
import { claimAsOnlyServer } from '../database/sqlite';
import { createDataFolder } from '../storage';
import {
  addCommand,
  type DataFlag,
  filledFlag,
  settingsFor,
  stopSignal,
  wholeNumberFlag,
} from './command';

export function addServeCommand(program: Command): void {
  addCommand(program, 'serve', 'serve the API and the browser app')
    .option('--port <port>', 'the port; 0 takes any free one', wholeNumberFlag(0, 65_535), 4000)
    .option(
      '--host <address>',
      'the address; 0.0.0.0 lets other machines in',
      filledFlag,
      '127.0.0.1',
    )
    .action(async ({ host, port, ...flags }: DataFlag & { host: string; port: number }) => {
      const settings = settingsFor(flags);
      const logger = { ...settings.logger, stream: process.stderr };
      const { startServer } = await import('../start');
      await createDataFolder(settings.dataDir);
      const release = settings.databaseUrl ? undefined : claimAsOnlyServer(settings.dataDir);
      const server = await startServer({ ...settings, logger, host, port });
      const stopped = once(stopSignal(), 'abort');
      console.log(`Lookbook is at ${server.url}`);
      await stopped;
      await server.close();
      release?.();
    });
}
