import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import type { ScreenProps } from '../../../navigation/types';
import { useUser } from '../../../stores/account';
import { useLookbook } from '../../../stores/lookbook';
import { newDraft } from '../drafts/draft';
import { startingFields } from '../drafts/fields';
import { useOpenDraft } from '../drafts/useOpenDraft';
import { ImportEditor } from './ImportEditor';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { ownerId, draftId, tags } = route.params ?? {};
  const userId = useUser().id;
  const lookbook = useLookbook(ownerId);
  const draft = useOpenDraft(draftId, id =>
    newDraft(
      { id, type: 'import', ownerId: lookbook.ownerId },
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
