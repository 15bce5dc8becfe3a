import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { Screen } from '#/components/design-system/Screen';
import { SwitchRow } from '#/components/design-system/SwitchRow';
import { formatDay } from '#/format/dates';
import { DiscardButton } from '#/screens/capture/components/DiscardButton';
import { useDraftActions } from '#/screens/capture/hooks/useOpenDraft';
import { caughtUp, type Draft, holdsWork } from '#/state/drafts/draft';
import { fieldsOfLook } from '#/state/drafts/fields';
import { formObstacle } from '#/state/drafts/readiness';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { useTarget } from '#/state/drafts/useTarget';
import { today, useToday } from '#/state/session/today';
import { DeleteLookButton } from './DeleteLookButton';
import { DetailFields } from './DetailFields';
import { PhotoPanel } from './PhotoPanel';
import { SaveBar } from './SaveBar';

export function LookForm({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { fields, ownerId } = draft;
  const target = useTarget(ownerId);
  const { change, save, saving, discard } = useDraftActions(draft);
  const currentDate = useToday();

  const isEdit = draft.type === 'edit';
  const [wasResumed] = useState(() => isEdit && holdsWork(draft));
  const edited = target.lookbook.lookById.get(draft.id);
  const store = useDraftStore();
  const [resumedOn] = useState(wasResumed ? edited : undefined);
  useEffect(() => {
    if (resumedOn) store.update(resumedOn.id, kept => caughtUp(kept, fieldsOfLook(resumedOn)));
  }, [store, resumedOn]);

  const [look] = draft.looks;
  const confirmation = isEdit ? 'edited' : fields.wornOn ? 'addedAndWorn' : 'added';

  return (
    <Screen
      testID="look-form"
      title={t(isEdit ? 'capture.form.editTitle' : 'capture.form.addTitle')}
      subtitle={target.caption}
      right={
        isEdit
          ? edited && <DeleteLookButton look={edited} />
          : holdsWork(draft) && <DiscardButton testID="look-form-discard" onDiscard={discard} />
      }
      footer={
        <SaveBar
          testID="look-form"
          label={t('common.save')}
          obstacle={formObstacle(draft, target)}
          saving={saving}
          onSave={() => void save(t(`capture.form.${confirmation}`))}
        />
      }
    >
      <Notice testID="look-form-resumed" message={wasResumed ? t('capture.form.resumed') : null}>
        <Button
          testID="look-form-discard"
          label={t('capture.draft.discard')}
          variant="outline"
          compact
          onPress={discard}
        />
      </Notice>
      {look && (
        <PhotoPanel
          testID="look-form"
          look={look}
          saved={edited?.photo}
          kind={fields.kind}
          onKindChange={kind => change({ kind })}
        />
      )}
      {!target.byStylist && !isEdit && (
        <SwitchRow
          testID="look-form-wearing"
          title={
            // A draft from an earlier day keeps the day on which the switch was set.
            fields.wornOn && fields.wornOn !== currentDate
              ? t('capture.form.woreOn', { day: formatDay(fields.wornOn, currentDate) })
              : t('capture.form.wearingToday')
          }
          value={!!fields.wornOn}
          onChange={wearing => change({ wornOn: wearing ? today() : null })}
        />
      )}
      <DetailFields testID="look-form" ownerId={ownerId} fields={fields} onChange={change} />
    </Screen>
  );
}
