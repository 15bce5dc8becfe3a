import { EmptyState } from '#/components/design-system/EmptyState';
import { Screen } from '#/components/design-system/Screen';
import { Skeleton } from '#/components/design-system/Skeleton';
import type { ScreenProps } from '#/navigation/types';
import { draftPhoto } from '#/state/drafts/draft';
import { fieldsOfLook, startingFields } from '#/state/drafts/fields';
import { newLookDraft } from '#/state/drafts/look-draft';
import { useLookbook } from '#/state/lookbook/lookbook';
import { useUser } from '#/state/session/account';
import { t } from '#/translations';
import { LookForm } from './components/form/LookForm';
import { useOpenDraft } from './hooks/useOpenDraft';

export function LookFormScreen({ route }: ScreenProps<'LookForm'>) {
  const { lookId, draftId, tags } = route.params ?? {};
  const userId = useUser().id;
  const lookbook = useLookbook(route.params?.ownerId);
  const { ownerId } = lookbook;
  const look = lookId ? lookbook.lookById.get(lookId) : undefined;
  const kind = lookId ? 'edit' : 'new';
  const draft = useOpenDraft(kind, lookId ?? draftId, id => {
    const fields = lookId ? look && fieldsOfLook(look) : startingFields(lookbook, userId, tags);
    return fields && newLookDraft({ id, kind, ownerId, userId }, fields, [draftPhoto()]);
  });

  if (draft) return <LookForm draft={draft} />;
  const isGone = !!lookId && !look && lookbook.status !== 'loading';
  return (
    <Screen
      testID="look-form-waiting"
      title={t(lookId ? 'capture.form.editTitle' : 'capture.form.addTitle')}
    >
      {isGone ? (
        <EmptyState
          testID="look-form-gone"
          title={t('capture.form.goneTitle')}
          message={t('capture.form.goneMessage')}
        />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
