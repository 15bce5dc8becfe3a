import { useEffect, useState } from 'react';
import { DiscardDialog } from '#/components/capture/DiscardDialog';
import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { Screen } from '#/components/design-system/Screen';
import { SwitchRow } from '#/components/design-system/SwitchRow';
import { useOverlay } from '#/components/design-system/useOverlay';
import { formatDay } from '#/format/dates';
import { DiscardButton } from '#/screens/capture/components/DiscardButton';
import { useDraftActions } from '#/screens/capture/hooks/useDraftActions';
import { useRecognition } from '#/screens/capture/hooks/useRecognition';
import { holdsWork, isUnusable } from '#/state/drafts/draft';
import { fieldsOfLook } from '#/state/drafts/fields';
import {
  caughtUp,
  type LookDraft,
  selfieDay,
  wearOf,
  withAdjusted,
} from '#/state/drafts/look-draft';
import { formObstacle } from '#/state/drafts/readiness';
import { saveLook } from '#/state/drafts/save-draft';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { useTarget } from '#/state/drafts/useTarget';
import { useToday } from '#/state/session/today';
import { t } from '#/translations';
import { DeleteLookButton } from './DeleteLookButton';
import { DetailFields } from './DetailFields';
import { KnownOutfit } from './KnownOutfit';
import { PhotoPanel } from './PhotoPanel';
import { SaveBar } from './SaveBar';

export function LookForm({ draft }: { draft: LookDraft }) {
  const { ownerId } = draft;
  const { fields } = draft.value;
  const discarding = useOverlay();
  const target = useTarget(ownerId);
  const { change, changeForm, save, saving, discard } = useDraftActions(draft);
  const currentDate = useToday();

  const isEdit = draft.kind === 'edit';
  const [wasResumed] = useState(() => isEdit && holdsWork(draft));
  const edited = target.lookbook.lookById.get(draft.lookId ?? draft.id);
  const store = useDraftStore();
  const [resumedOn] = useState(wasResumed ? edited : undefined);
  useEffect(() => {
    if (!resumedOn) return;
    store.update({ kind: 'edit', id: resumedOn.id }, ({ value }) => ({
      value: caughtUp(value, fieldsOfLook(resumedOn)),
    }));
  }, [store, resumedOn]);

  const [photo] = draft.photos;
  const wornOn = photo && wearOf(draft.value, photo);
  // A draft from an earlier day keeps the day on which the switch was set.
  const wearDay = wornOn ?? (photo && selfieDay(draft.value, photo)) ?? currentDate;
  const [hadLooks] = useState(target.lookbook.looks.length > 0);
  const mayBeKnown =
    !isEdit && !draft.fromBoard && !target.byStylist && hadLooks && !!photo && !isUnusable(photo);
  const likelyIds = useRecognition(draft, mayBeKnown);
  const confirmation = isEdit ? 'edited' : wornOn ? 'addedAndWorn' : 'added';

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
          onSave={() => void save(() => saveLook(store, draft), t(`capture.form.${confirmation}`))}
        />
      }
    >
      <Notice testID="look-form-resumed" message={wasResumed ? t('capture.form.resumed') : null}>
        <Button
          testID="look-form-discard"
          label={t('capture.draft.discard')}
          variant="outline"
          compact
          onPress={discarding.open}
        />
        <DiscardDialog overlay={discarding} onDiscard={discard} />
      </Notice>
      {photo && (
        <PhotoPanel
          testID="look-form"
          photo={photo}
          saved={edited?.photo}
          kind={fields.kind}
          onKindChange={kind => change({ kind })}
        />
      )}
      {mayBeKnown && <KnownOutfit {...{ draft, photo, likelyIds, save, saving }} />}
      {photo && !target.byStylist && !isEdit && (
        <SwitchRow
          testID="look-form-wearing"
          title={
            wearDay === currentDate
              ? t('capture.form.wearingToday')
              : t('capture.form.woreOn', { day: formatDay(wearDay, currentDate) })
          }
          value={!!wornOn}
          onChange={worn =>
            changeForm(form =>
              withAdjusted(form, [photo], () => ({ wornOn: worn ? wearDay : null })),
            )
          }
        />
      )}
      <DetailFields testID="look-form" ownerId={ownerId} fields={fields} onChange={change} />
    </Screen>
  );
}
