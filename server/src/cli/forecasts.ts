import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { importForecasts } from '../forecast/import';
import { addCommand, type DataFlag, withExistingData } from './command';

const FILE_HELP = `
The file is a JSON array in UTF-8, with temperatures in °C:
  [{"date": "2030-05-17", "lat": 51.5, "lon": -0.1, "tempMax": 19, "tempMin": 11, "conditions": "rain"}]`;

export function addForecastCommands(program: Command): void {
  const forecast = program
    .command('forecast')
    .description("supply the weather for Today's weather");

  addCommand(forecast, 'import <file>', 'store forecasts, replacing any for the same day and place')
    .addHelpText('after', FILE_HELP)
    .action(async (file: string, flags: DataFlag) => {
      const text = new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
      const count = await withExistingData(flags, context => importForecasts(context, text));
      console.log(`Forecasts imported: ${count}`);
    });
}
