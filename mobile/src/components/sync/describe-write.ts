import { formatDate } from '#/format/dates';
import type { Problem, QueuedWrite } from '#/state/lookbook/replica-state';
import { t } from '#/translations';

export function describeWrite(write: QueuedWrite): string {
  switch (write.type) {
    case 'addWear':
      return t('sync.writes.addWear', { date: formatDate(write.wornOn) });
    case 'editLook':
      return t(
        write.changes.notes === undefined ? 'sync.writes.editLook' : 'sync.writes.editNotes',
      );
    case 'editPiece':
      return write.changes.name
        ? t('sync.writes.renamePiece', { name: write.name, newName: write.changes.name })
        : t('sync.writes.pricePiece', { name: write.name });
    default:
      return t(`sync.writes.${write.type}`);
  }
}

export const describeProblem = (problem: Problem): string =>
  problem.kind === 'refused' ? problem.message : t(`sync.problems.${problem.kind}`);

/** What the user typed, to show where the write is all that is left of it. */
export const notesOf = (write: QueuedWrite): string | undefined =>
  write.type === 'addLook'
    ? write.content.notes
    : write.type === 'editLook'
      ? write.changes.notes
      : undefined;
