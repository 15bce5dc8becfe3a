import { describePhotoProblem } from '#/components/capture/photo-problem';
import { Notice } from '#/components/design-system/Notice';
import { Text } from '#/components/design-system/Text';
import { isUnusable } from '#/state/drafts/draft';
import type { LookDraft } from '#/state/drafts/look-draft';
import { t } from '#/translations';

const MOST_NAMED = 3;

/** Says which photos will not become Looks, and why. */
export function LeftOutPhotos({ draft }: { draft: LookDraft }) {
  const { repeats } = draft.value;
  const unusable = draft.photos.filter(isUnusable);
  const count = unusable.length;
  return (
    <>
      <Notice
        testID="import-repeats"
        message={repeats ? t('capture.import.repeats', { count: repeats }) : null}
      />
      <Notice
        testID="import-unusable"
        message={count > 0 ? t('capture.import.unusable', { count }) : null}
        danger
      >
        {unusable.slice(0, MOST_NAMED).map(photo => (
          <Text key={photo.id} variant="small">
            {describePhotoProblem(photo)}
          </Text>
        ))}
        {count > MOST_NAMED && (
          <Text variant="small">{t('capture.import.andMore', { count: count - MOST_NAMED })}</Text>
        )}
      </Notice>
    </>
  );
}
