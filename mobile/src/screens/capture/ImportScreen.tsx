import { Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import type { ScreenProps } from '#/navigation/types';
import { startingFields } from '#/state/drafts/fields';
import { newLookDraft } from '#/state/drafts/look-draft';
import { useLookbook } from '#/state/lookbook/lookbook';
import { useUser } from '#/state/session/account';
import { t } from '#/translations';
import { ImportEditor } from './components/import/ImportEditor';
import { useOpenDraft } from './hooks/useOpenDraft';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { ownerId, draftId, tags } = route.params ?? {};
  const userId = useUser().id;
  const lookbook = useLookbook(ownerId);
  const draft = useOpenDraft('import', draftId, id =>
    newLookDraft(
      { id, kind: 'import', ownerId: lookbook.ownerId, userId },
      startingFields(lookbook, userId, tags),
      [],
    ),
  );
  if (draft) return <ImportEditor draft={draft} />;
  return (
    <Screen testID="import-waiting" title={t('capture.import.title')} scroll={false}>
      <Skeleton shape="tiles" />
    </Screen>
  );
}
