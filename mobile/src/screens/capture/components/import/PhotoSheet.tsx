import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { IconButton } from '#/components/design-system/IconButton';
import { ListRow } from '#/components/design-system/ListRow';
import { Sheet } from '#/components/design-system/Sheet';
import { useAfterClose, useOverlay } from '#/components/design-system/useOverlay';
import { formatDate } from '#/format/dates';
import { DetailFields } from '#/screens/capture/components/form/DetailFields';
import { PhotoPanel } from '#/screens/capture/components/form/PhotoPanel';
import { type DraftPhoto } from '#/state/drafts/draft';
import { type LookFields } from '#/state/drafts/fields';
import { fieldsOf, wearOf, withAdjusted } from '#/state/drafts/look-draft';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { space } from '#/theme';
import { t } from '#/translations';
import { type DatingProps, WornDateSheet } from './WornDateSheet';

interface Props extends DatingProps {
  byStylist: boolean;
  onChoose: (photoId: string) => void;
}

/** Adjusts one photo of an import, and steps through the others without closing. */
export function PhotoSheet(props: Props) {
  const { draft, photo, byStylist, onChoose, lastDay, onDated } = props;
  const store = useDraftStore();
  const sheet = useAfterClose(props);
  const dating = useOverlay();
  const index = draft.photos.indexOf(photo);
  const fields = fieldsOf(draft.value, photo);
  const wornOn = wearOf(draft.value, photo);

  const change = (changes: Partial<LookFields>) =>
    store.update(draft, ({ value }) => ({ value: withAdjusted(value, [photo], () => changes) }));
  const remove = () =>
    store.update(draft, ({ photos }) => ({ photos: photos.filter(({ id }) => id !== photo.id) }));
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
      {...sheet.props}
      testID="import-one-sheet"
      scroll={false}
      title={t('capture.import.photoTitle', { position: index + 1, total: draft.photos.length })}
      footer={
        <View style={styles.footer}>
          {step('previous', draft.photos[index - 1])}
          <Button
            testID="import-one-done"
            label={t('common.done')}
            onPress={props.onClose}
            style={styles.done}
          />
          {step('next', draft.photos[index + 1])}
        </View>
      }
    >
      {/* A new one for each photo, so that each starts at the top. */}
      <ScrollView
        key={photo.id}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PhotoPanel
          testID="import-one"
          photo={photo}
          kind={fields.kind}
          onKindChange={kind => change({ kind })}
        />
        {!byStylist && (
          <ListRow
            testID="import-one-worn"
            title={t('capture.import.wornOn')}
            value={wornOn ? formatDate(wornOn) : t('capture.import.noDate')}
            onPress={dating.open}
          />
        )}
        <DetailFields
          testID="import-one"
          ownerId={draft.ownerId}
          fields={fields}
          onChange={change}
        />
        <Button
          testID="import-one-remove"
          label={t('capture.import.remove')}
          variant="dangerText"
          onPress={() => sheet.closeThen(remove)}
        />
      </ScrollView>
      <WornDateSheet {...dating.props} {...{ draft, photo, lastDay, onDated }} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: space.sm },
  done: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
