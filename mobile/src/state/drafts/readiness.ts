import { faultIn } from '@lookbook/core/api/fields';
import { LIMITS } from '@lookbook/core/limits';
import { hasAnyTag } from '@lookbook/core/looks/tags';
import { lookContentSchema } from '@lookbook/core/records/look';
import { lacksStylistNotes } from '@lookbook/core/stylists/access';
import { t } from '#/translations';
import { type DraftPhoto, isUnusable } from './draft';
import { contentOfFields, type LookFields } from './fields';
import { fieldsOf, type LookDraft } from './look-draft';
import type { Target } from './useTarget';

export type Lack = 'tag' | 'notes' | 'overLimit';

/** What keeps these fields from being saved, with the wording of a limit that they pass. */
export function checkFields(fields: LookFields, byStylist: boolean) {
  const content = contentOfFields(fields);
  const overLimit = faultIn(lookContentSchema, content);
  const lacks: Lack[] = [];
  if (!hasAnyTag(content)) lacks.push('tag');
  if (byStylist && lacksStylistNotes(content.notes)) lacks.push('notes');
  if (overLimit) lacks.push('overLimit');
  return { lacks, overLimit };
}

function targetObstacle({ lookbook, mayWrite }: Target, adding: number): string | undefined {
  if (lookbook.status === 'ended') return t('capture.blocked.accessEnded');
  if (!mayWrite) return t('capture.blocked.notStyling');
  if (adding > 0 && lookbook.looks.length + adding > LIMITS.looksPerAccount) {
    return t('capture.blocked.lookbookFull', { most: LIMITS.looksPerAccount });
  }
  return undefined;
}

function fieldsObstacle(fields: LookFields, byStylist: boolean, needsPhoto: boolean) {
  const { lacks, overLimit } = checkFields(fields, byStylist);
  if (overLimit) return overLimit;
  const missing = [...(needsPhoto ? (['photo'] as const) : []), ...lacks];
  const [first, second, third] = missing.flatMap(lack =>
    lack === 'overLimit' ? [] : t(`capture.missing.${lack}`),
  );
  if (third) return t('capture.missing.three', { first, second, third });
  if (second) return t('capture.missing.two', { first, second });
  return first && t('capture.missing.one', { first });
}

/** Why the form's Save is disabled, if it is. */
export function formObstacle(draft: LookDraft, target: Target) {
  const { lookbook, byStylist } = target;
  const isNew = draft.kind === 'new';
  const isGone = !isNew && lookbook.status === 'ready' && !lookbook.lookById.has(draft.id);
  return (
    targetObstacle(target, isNew ? 1 : 0) ??
    (isGone ? t('capture.blocked.deleted') : undefined) ??
    fieldsObstacle(draft.value.fields, byStylist, isNew && draft.photos.some(isUnusable)) ??
    (draft.photos.some(look => look.picked) ? t('capture.photo.preparing') : undefined)
  );
}

/** Why an import's Save is disabled, if it is, and the first photo that needs something. */
export function importObstacle(
  draft: LookDraft,
  target: Target,
): { message: string; look?: DraftPhoto } | undefined {
  const usable = draft.photos.filter(look => !isUnusable(look));
  const general = usable.length
    ? targetObstacle(target, usable.length)
    : t('capture.blocked.noPhotos');
  if (general) return { message: general };

  // This runs on every keystroke, and most photos have nothing of their own to check.
  const ofBatch = checkFields(draft.value.fields, target.byStylist);
  const checked = usable.map(look => {
    const isAdjusted = look.id in draft.value.own;
    return {
      look,
      ...(isAdjusted ? checkFields(fieldsOf(draft.value, look), target.byStylist) : ofBatch),
    };
  });
  for (const lack of ['overLimit', 'tag', 'notes'] as const) {
    const lacking = checked.filter(({ lacks }) => lacks.includes(lack));
    const [first] = lacking;
    if (!first) continue;
    const message = t(`capture.blocked.${lack}`, { count: lacking.length, limit: first.overLimit });
    // What every photo lacks is mended for all at once.
    return { message, look: lacking.length < usable.length ? first.look : undefined };
  }
  return usable.some(look => look.picked) ? { message: t('capture.blocked.preparing') } : undefined;
}
