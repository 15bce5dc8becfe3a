import { faultIn } from '@lookbook/core/api/fields';
import { LIMITS } from '@lookbook/core/limits';
import { hasAnyTag } from '@lookbook/core/looks/tags';
import { lookContentSchema } from '@lookbook/core/records/look';
import { lacksStylistNotes } from '@lookbook/core/stylists/access';
import { t } from '#/translations';
import { type DraftPhoto, isUnusable } from './draft';
import { type Adjustments, contentOfFields, type LookFields, type LookForm } from './fields';
import { fieldsOf, type LookDraft } from './look-draft';
import type { Target } from './useTarget';

type Lack = 'tag' | 'notes' | 'overLimit';

/** What keeps these fields from being saved, with the wording of a limit that they pass. */
function checkFields(fields: LookFields, byStylist: boolean) {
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
  const isGone =
    !isNew && lookbook.status === 'ready' && !lookbook.lookById.has(draft.lookId ?? draft.id);
  return (
    targetObstacle(target, isNew ? 1 : 0) ??
    (isGone ? t(`capture.blocked.${lookbook.isPartial ? 'syncing' : 'deleted'}`) : undefined) ??
    fieldsObstacle(draft.value.fields, byStylist, isNew && draft.photos.some(isUnusable)) ??
    (draft.photos.some(photo => photo.picked) ? t('capture.photo.preparing') : undefined)
  );
}

type Check = ReturnType<typeof checkFields>;

/** A form outlasts the hundreds of redraws that preparing its photos causes. */
const checksByForm = new WeakMap<LookForm, Map<Adjustments | undefined, Check>>();

export function checkPhoto(form: LookForm, photo: DraftPhoto, byStylist: boolean): Check {
  const checks = checksByForm.get(form) ?? new Map<Adjustments | undefined, Check>();
  const own = form.own[photo.id];
  const check = checks.get(own) ?? checkFields(fieldsOf(form, photo), byStylist);
  checksByForm.set(form, checks.set(own, check));
  return check;
}

/** Why an import's Save is disabled, if it is, and the first photo that needs something. */
export function importObstacle(
  draft: LookDraft,
  target: Target,
): { message: string; photo?: DraftPhoto } | undefined {
  const usable = draft.photos.filter(photo => !isUnusable(photo));
  const general = usable.length
    ? targetObstacle(target, usable.length)
    : t('capture.blocked.noPhotos');
  if (general) return { message: general };

  const checkOf = (photo: DraftPhoto) => checkPhoto(draft.value, photo, target.byStylist);
  for (const lack of ['overLimit', 'tag', 'notes'] as const) {
    const lacking = usable.filter(photo => checkOf(photo).lacks.includes(lack));
    const [first] = lacking;
    if (!first) continue;
    const limit = checkOf(first).overLimit;
    const message = t(`capture.blocked.${lack}`, { count: lacking.length, limit });
    // What every photo lacks is mended for all at once.
    return { message, photo: lacking.length < usable.length ? first : undefined };
  }
  return undefined;
}
