import { StyleSheet, View } from 'react-native';
import { Tappable } from '#/components/design-system/Tappable';
import { lookName } from '#/format/looks';
import type { LookView } from '#/state/lookbook/lookbook';
import { grid, radii } from '#/theme';
import { TileCaption } from './LookTile';
import { Photo } from './Photo';

export interface StripItem {
  look: LookView;
  /** A few characters, such as "6×". */
  badge?: string;
  /** What the badge says, in words. */
  detail?: string;
}

interface Props {
  /** Each photo gets `<testIDPrefix>-<lookId>`. */
  testIDPrefix: string;
  items: readonly StripItem[];
  /** The row is divided into this many places, filled or not. */
  places: number;
  onPress: (look: LookView) => void;
}

/** The first few Looks of a list, as one row of photos. */
export function LookStrip({ testIDPrefix, items, places, onPress }: Props) {
  return (
    <View style={styles.strip}>
      {items.slice(0, places).map(({ look, badge, detail = badge }) => (
        <View key={look.id} style={[styles.place, { width: `${100 / places}%` }]}>
          <Tappable
            testID={`${testIDPrefix}-${look.id}`}
            label={[lookName(look), detail].filter(Boolean).join('. ')}
            onPress={() => onPress(look)}
          >
            <Photo photo={look.photo} style={styles.photo} />
            {!!badge && <TileCaption text={badge} />}
          </Tappable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -grid.gap / 2 },
  place: { paddingHorizontal: grid.gap / 2 },
  photo: { aspectRatio: grid.tileRatio, borderRadius: radii.tile },
});
