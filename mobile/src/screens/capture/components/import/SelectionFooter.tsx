import { enteredNames, nameEntry, namesWithout } from '@lookbook/core/looks/names';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Sheet } from '#/components/design-system/Sheet';
import { useOverlay } from '#/components/design-system/useOverlay';
import { TagPicker } from '#/components/looks/TagPicker';
import { KindControl } from '#/screens/capture/components/form/KindControl';
import type { DraftPhoto } from '#/state/drafts/draft';
import type { LookFields } from '#/state/drafts/fields';
import { commonFields, type LookDraft, withAdjusted } from '#/state/drafts/look-draft';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { space } from '#/theme';
import { t } from '#/translations';

interface Props {
  draft: LookDraft;
  selected: readonly DraftPhoto[];
  onDone: () => void;
}

/** Tags the selected photos of an import. Tags that only some of them have stay as they are. */
export function SelectionFooter({ draft, selected, onDone }: Props) {
  const store = useDraftStore();
  const sheet = useOverlay();
  const [changes, setChanges] = useState<Partial<Pick<LookFields, 'kind' | 'tags'>>>({});
  const common = commonFields(draft.value, sheet.props.visible ? selected : []);
  const count = selected.length;

  // Closing the sheet in any way keeps what was chosen, as everywhere in an import.
  const apply = () => {
    const wanted = enteredNames(changes.tags ?? common.tags);
    const removed = namesWithout(common.tags.names, wanted);
    const change = ({ tags }: LookFields) => ({
      ...changes,
      ...(changes.tags && {
        tags: nameEntry([...namesWithout(enteredNames(tags), [...removed, ...wanted]), ...wanted]),
      }),
    });
    store.update(draft, ({ value }) => ({ value: withAdjusted(value, selected, change) }));
    sheet.closeThen(onDone);
  };

  return (
    <View style={styles.footer}>
      <Button
        testID="import-select-cancel"
        label={t('common.cancel')}
        variant="outline"
        onPress={onDone}
      />
      <Button
        testID="import-select-tag"
        label={t('capture.import.tagSelected', { count })}
        icon={Tag}
        disabled={count === 0}
        onPress={sheet.open}
        style={styles.main}
      />
      <Sheet
        {...sheet.props}
        onClose={apply}
        testID="import-some-sheet"
        title={t('capture.import.photos', { count })}
        footer={<Button testID="import-some-done" label={t('common.done')} onPress={apply} />}
      >
        <KindControl
          testID="import-some-kind"
          value={changes.kind ?? common.kind}
          onChange={kind => setChanges({ ...changes, kind })}
        />
        <TagPicker
          testID="import-some-tag"
          ownerId={draft.ownerId}
          value={changes.tags ?? common.tags}
          onChange={tags => setChanges({ ...changes, tags })}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: space.sm },
  main: { flex: 1 },
});
