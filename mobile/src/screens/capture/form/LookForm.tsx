import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { useOverlay } from '../../../components/useOverlay';
import { formatDay } from '../../../format/dates';
import { useLookbook, useOwner } from '../../../stores/lookbook';
import { today, useToday } from '../../../stores/today';
import { DiscardDialog } from '../drafts/DiscardDialog';
import { holdsWork, type Draft } from '../drafts/draft';
import { formObstacle } from '../drafts/readiness';
import { useDraftActions } from '../drafts/useOpenDraft';
import { DetailFields } from './DetailFields';
import { PhotoPanel } from './PhotoPanel';
import { SaveBar } from './SaveBar';

export function LookForm({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { fields, ownerId } = draft;
  const { isOwn } = useOwner(ownerId);
  const lookbook = useLookbook(ownerId);
  const { change, save, saving, discard } = useDraftActions(draft);
  const discarding = useOverlay();
  const currentDate = useToday();

  const isEdit = draft.type === 'edit';
  const [wasResumed] = useState(() => isEdit && holdsWork(draft));
  const edited = lookbook.lookById.get(draft.id);
  const [look] = draft.looks;
  const confirmation = isEdit ? 'edited' : fields.wornOn ? 'addedAndWorn' : 'added';

  return (
    <Screen
      testID="look-form"
      title={t(isEdit ? 'capture.form.editTitle' : 'capture.form.addTitle')}
      right={
        !isEdit &&
        holdsWork(draft) && (
          <IconButton
            testID="look-form-discard"
            label={t('capture.draft.discard')}
            icon={Trash}
            variant="raised"
            onPress={discarding.open}
          />
        )
      }
      footer={
        <SaveBar
          testID="look-form"
          label={t('common.save')}
          obstacle={formObstacle(draft, lookbook, !isOwn)}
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
          onPress={discarding.open}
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
      {isOwn && !isEdit && (
        <SwitchRow
          testID="look-form-wearing"
          title={
            // A draft from an earlier day keeps the day on which the switch was set.
            fields.wornOn && fields.wornOn !== currentDate
              ? t('capture.form.woreOn', { day: formatDay(fields.wornOn) })
              : t('capture.form.wearingToday')
          }
          value={!!fields.wornOn}
          onChange={wearing => change({ wornOn: wearing ? today() : null })}
        />
      )}
      <DetailFields testID="look-form" ownerId={ownerId} fields={fields} onChange={change} />
      <DiscardDialog overlay={discarding} onDiscard={discard} />
    </Screen>
  );
}
