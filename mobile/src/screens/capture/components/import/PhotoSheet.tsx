import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { IconButton } from '#/components/design-system/IconButton';
import { ListRow } from '#/components/design-system/ListRow';
import { Sheet } from '#/components/design-system/Sheet';
import {
  type OverlayState,
  useAfterClose,
  useOverlay,
} from '#/components/design-system/useOverlay';
import { formatDate } from '#/format/dates';
import { DetailFields } from '#/screens/capture/components/form/DetailFields';
import { PhotoPanel } from '#/screens/capture/components/form/PhotoPanel';
import { type DraftPhoto } from '#/state/drafts/draft';
import { type LookFields } from '#/state/drafts/fields';
import { fieldsOf, type LookDraft, withAdjusted } from '#/state/drafts/look-draft';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { space } from '#/theme';
import { WornDateSheet } from './WornDateSheet';

interface Props extends OverlayState {
  draft: LookDraft;
  look: DraftPhoto;
  byStylist: boolean;
  onChoose: (lookId: string) => void;
}

/** Adjusts one photo of an import, and steps through the others without closing. */
export function PhotoSheet({ draft, look, byStylist, onChoose, visible, onClose }: Props) {
  const { t } = useTranslation();
  const store = useDraftStore();
  const { closeThen, onClosed } = useAfterClose(onClose);
  const dating = useOverlay();
  const index = draft.photos.indexOf(look);
  const fields = fieldsOf(draft.value, look);

  const change = (changes: Partial<LookFields>) =>
    store.update(draft, ({ value }) => ({ value: withAdjusted(value, [look], () => changes) }));
  const remove = () =>
    store.update(draft, ({ photos }) => ({ photos: photos.filter(({ id }) => id !== look.id) }));
  const step = (direction: 'previous' | 'next', neighbour?: DraftPhoto) => (
    <IconButton
      testID={`import-one-${direction}`}
      label={t(`capture.import.${direction}`)}
      icon={direction === 'next' ? ChevronRight : ChevronLeft}
      disabled={!neighbour}
      onPress={() => neighbour && onChoose(neighbour.id)}
    />
  );

  return (
    <Sheet
      {...{ visible, onClose, onClosed }}
      testID="import-one-sheet"
      title={t('capture.import.photoTitle', { position: index + 1, total: draft.photos.length })}
      footer={
        <View style={styles.footer}>
          {step('previous', draft.photos[index - 1])}
          <Button
            testID="import-one-done"
            label={t('common.done')}
            onPress={onClose}
            style={styles.done}
          />
          {step('next', draft.photos[index + 1])}
        </View>
      }
    >
      <PhotoPanel
        key={look.id}
        testID="import-one"
        look={look}
        kind={fields.kind}
        onKindChange={kind => change({ kind })}
      />
      {!byStylist && (
        <ListRow
          testID="import-one-worn"
          title={t('capture.import.wornOn')}
          value={fields.wornOn ? formatDate(fields.wornOn) : t('capture.import.noDate')}
          onPress={dating.open}
        />
      )}
      <DetailFields testID="import-one" ownerId={draft.ownerId} fields={fields} onChange={change} />
      <Button
        testID="import-one-remove"
        label={t('capture.import.remove')}
        variant="dangerText"
        onPress={() => closeThen(remove)}
      />
      <WornDateSheet {...dating.props} draft={draft} look={look} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: space.sm },
  done: { flex: 1 },
});
