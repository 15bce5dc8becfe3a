import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Tappable } from '#/components/design-system/Tappable';
import { Disc } from '#/components/looks/LookTile';
import { Photo } from '#/components/looks/Photo';
import { kindLabel, lookName } from '#/format/looks';
import type { Neighbours } from '#/screens/look-detail/hooks/useNeighbours';
import { type Step, usePagerGestures } from '#/screens/look-detail/hooks/usePagerGestures';
import type { LookView, PhotoRef } from '#/state/lookbook/lookbook';
import { colors, grid, radii, sizes, space } from '#/theme';
import { t } from '#/translations';

/** The photo leaves this much to the header, the last wear, two lines of notes and the buttons. */
const ROOM_FOR_THE_REST = 344;
const MIN_HEIGHT = 180;

interface Props extends Neighbours {
  look: LookView;
  /** The one of its photos to show. */
  photo: PhotoRef;
  onShow: (look: LookView) => void;
}

export function PhotoPager({ look, photo, previous, next, index, onShow }: Props) {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const width = measuredWidth ?? Math.min(window.width, sizes.readable) - 2 * space.lg;
  const height = Math.min(
    width / grid.tileRatio,
    Math.max(window.height - insets.top - insets.bottom - ROOM_FOR_THE_REST, MIN_HEIGHT),
  );
  const [firstIndex] = useState(index);
  const page = index - firstIndex;

  const onStep = (step: Step) => {
    const neighbour = step < 0 ? previous : next;
    if (neighbour) onShow(neighbour);
  };
  const { gesture, zoomed, trackStyle, zoomStyle } = usePagerGestures({
    ...{ width, height, page, onStep },
    hasPrevious: !!previous,
    hasNext: !!next,
  });
  const label = t('lookDetail.photo', { kind: kindLabel(look.kind), name: lookName(look) });

  return (
    // A screen that lies beneath another measures 0 in the browser.
    <View onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width || undefined)}>
      <GestureDetector gesture={gesture} touchAction={zoomed ? 'none' : 'pan-y'}>
        <View
          testID="look-photo"
          accessible
          role="img"
          aria-label={label}
          style={[styles.window, { height }]}
        >
          <Animated.View testID="look-photo-zoom" style={[styles.fill, zoomStyle]}>
            <Animated.View style={[styles.fill, trackStyle]}>
              {[previous, look, next].map(
                (shown, slot) =>
                  shown && (
                    <Photo
                      key={shown.id}
                      photo={shown === look ? photo : shown.photo}
                      size={shown === look ? 'full' : 'thumb'}
                      fit="contain"
                      style={[styles.page, { width, left: (page + slot - 1) * width }]}
                    />
                  ),
              )}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      {previous && !zoomed && (
        <Tappable
          testID="look-previous"
          label={t('lookDetail.previous')}
          onPress={() => onStep(-1)}
          style={[styles.step, styles.previous]}
        >
          <Disc glyph={ChevronLeft} on={false} />
        </Tappable>
      )}
      {next && !zoomed && (
        <Tappable
          testID="look-next"
          label={t('lookDetail.next')}
          onPress={() => onStep(1)}
          style={[styles.step, styles.next]}
        >
          <Disc glyph={ChevronRight} on={false} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { borderRadius: radii.button, backgroundColor: colors.tile, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0 },
  step: {
    position: 'absolute',
    top: '50%',
    marginTop: -sizes.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  previous: { left: 0 },
  next: { right: 0 },
});
