import { LIMITS } from '@lookbook/core/limits';
import { type DraftPhoto } from '#/state/drafts/draft';
import { t } from '#/translations';

/** Names the file that could not be used, and the cause. */
export const describePhotoProblem = ({
  problem,
  name,
}: Pick<DraftPhoto, 'problem' | 'name'>): string | undefined =>
  problem &&
  t(`capture.photo.problem.${problem}`, {
    name: name || t('capture.photo.unnamed'),
    megapixels: LIMITS.uploadPixels / 1e6,
  });
