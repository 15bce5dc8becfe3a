import { idField } from '@lookbook/core/api/fields';
import type { Command } from 'commander';
import { dropReport, listReports } from '../safety/queries';
import { addCommand, type DataFlag, withExistingData } from './command';
import { printable } from './print';

type ListedReport = Awaited<ReturnType<typeof listReports>>[number];

function describe(report: ListedReport): string {
  const lines = [
    `${report.id}  ${report.createdAt}`,
    `  About:   ${report.name} (${report.email ?? report.userId})`,
    `  From:    ${report.reporterName} (${report.reporterEmail ?? report.reporterId})`,
    `  Reason:  ${report.reason}`,
    report.message && `  Message: ${report.message}`,
    report.imageKey && `  Photo:   ${report.imageKey}`,
  ];
  return lines.flatMap(line => (line ? printable(line.replace(/\s*\n\s*/g, ' ')) : [])).join('\n');
}

export function addReportCommands(program: Command): void {
  addCommand(program, 'reports', 'print what users have reported, oldest first')
    .option('--dismiss <id>', 'remove one that you have dealt with')
    .action((flags: DataFlag & { dismiss?: string }) =>
      withExistingData(flags, async ({ db }) => {
        if (flags.dismiss !== undefined) {
          const { data: id } = idField.safeParse(flags.dismiss);
          const wasThere = id && (await dropReport(db, id));
          if (!wasThere) throw new Error(`No report has the id ${flags.dismiss}.`);
        }
        console.log((await listReports(db)).map(describe).join('\n\n') || 'No reports.');
      }),
    );
}
