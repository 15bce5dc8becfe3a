import { useTranslation } from 'react-i18next';
import { describePhotoProblem } from '#/components/capture/photo-problem';
import { Notice } from '#/components/design-system/Notice';
import { ProgressBar } from '#/components/design-system/ProgressBar';
import { Text } from '#/components/design-system/Text';
import { type DraftPhoto, isUnusable } from '#/state/drafts/draft';

const MOST_NAMED = 3;

interface Props {
  looks: readonly DraftPhoto[];
}

export function PreparingProgress({ looks }: Props) {
  const { t } = useTranslation();
  const total = looks.length;
  const done = looks.filter(look => !look.picked).length;
  if (done === total) return null;
  const progress = t('capture.import.progress', { done, total });
  return (
    <>
      <Text variant="smallStrong" centered>
        {progress}
      </Text>
      <ProgressBar testID="import-progress" label={progress} value={done} max={total} />
    </>
  );
}

export function UnusablePhotos({ looks }: Props) {
  const { t } = useTranslation();
  const unusable = looks.filter(isUnusable);
  const count = unusable.length;
  return (
    <Notice
      testID="import-unusable"
      message={count > 0 ? t('capture.import.unusable', { count }) : null}
      danger
    >
      {unusable.slice(0, MOST_NAMED).map(look => (
        <Text key={look.id} variant="small">
          {describePhotoProblem(look)}
        </Text>
      ))}
      {count > MOST_NAMED && (
        <Text variant="small">{t('capture.import.andMore', { count: count - MOST_NAMED })}</Text>
      )}
    </Notice>
  );
}
