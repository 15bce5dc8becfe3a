import { type Crop, type Edge, EDGES, trimEdge } from '@lookbook/core/crop';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '#/components/design-system/IconButton';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { space } from '#/theme';
import { t } from '#/translations';

const STEP = 0.05;

/** Does with taps, keys or a screen reader what dragging does in `CropFrame`. */
export function CropSteps({ value, onChange }: { value: Crop; onChange: (crop: Crop) => void }) {
  const [edge, setEdge] = useState<Edge>('top');
  const name = t(`photos.crop.edges.${edge}`);
  return (
    <View style={styles.row}>
      <IconButton
        testID="crop-trim"
        label={t('photos.crop.trim', { edge: name })}
        icon={Minus}
        onPress={() => onChange(trimEdge(value, edge, STEP))}
      />
      <View style={styles.edges}>
        <SegmentedControl
          testID="crop-edge"
          label={t('photos.crop.edge')}
          options={EDGES.map(each => ({ value: each, label: t(`photos.crop.edges.${each}`) }))}
          value={edge}
          onChange={setEdge}
        />
      </View>
      <IconButton
        testID="crop-extend"
        label={t('photos.crop.extend', { edge: name })}
        icon={Plus}
        onPress={() => onChange(trimEdge(value, edge, -STEP))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -space.sm },
  edges: { flex: 1 },
});
