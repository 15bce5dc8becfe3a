import { BOARD, moved, type Place, resized } from '@lookbook/core/boards/board';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import { useEffect, useState } from 'react';
import { Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import type { Board } from '#/screens/board/hooks/useBoard';
import { type Dragging, useDrag } from '#/screens/board/hooks/useDrag';
import type { LaidGarment } from '#/state/boards/finish';
import { usePhotoSize } from '#/state/lookbook/photo-size';
import { colors, grid, radii, shadows, sizes, space } from '#/theme';
import { t } from '#/translations';
import { garmentName } from './garment-name';
import { GarmentPicture } from './GarmentPicture';

interface Props {
  board: Board;
  selectedId?: string;
  onSelect: (itemId?: string) => void;
}

/** The board, as large as its parent allows. `Tools` does with taps what dragging does here. */
export function Canvas({ board, selectedId, onSelect }: Props) {
  const [width, setWidth] = useState(0);
  const [held, setHeld] = useState<{ id: string; place: Place }>();

  const propsOf = (garment: LaidGarment): ItemProps => {
    const { id } = garment.item;
    return {
      garment,
      boardWidth: width,
      place: held?.id === id ? held.place : garment.place,
      show: place => setHeld({ id, place }),
      settle(place) {
        board.move(id, place);
        setHeld(undefined);
      },
    };
  };
  const selected = board.laid.find(({ item }) => item.id === selectedId);
  // Layers go by `zIndex`, since a view that moves among its siblings loses the finger and the focus.
  const steady = board.garments.flatMap(({ item }) => board.laid.filter(one => one.item === item));

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * BOARD.ratio))
      }
    >
      <View testID="board-canvas" style={[styles.board, { width, height: width / BOARD.ratio }]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onSelect(undefined)}
          style={styles.ground}
        >
          {board.garments.length === 0 && (
            <Text testID="board-empty" variant="small" tone="muted" centered>
              {t('board.empty', { most: BOARD.items })}
            </Text>
          )}
        </Pressable>
        {board.garments.map(({ item, imageKey }) => (
          <Measure key={item.id} board={board} imageKey={imageKey} />
        ))}
        {steady.map(garment => (
          <Item
            key={garment.item.id}
            {...propsOf(garment)}
            ownerId={board.ownerId}
            zIndex={held?.id === garment.item.id ? BOARD.items : board.laid.indexOf(garment)}
            selected={garment === selected}
            onPress={() => onSelect(garment.item.id)}
          />
        ))}
        {selected && <Corner {...propsOf(selected)} />}
      </View>
    </View>
  );
}

/** A photo that cannot be read is taken to have a tile's shape. */
function Measure({ board: { ownerId, learnShape }, imageKey }: { board: Board; imageKey: string }) {
  const size = usePhotoSize({ ownerId, imageKey });
  const shape = size === null ? grid.tileRatio : size && size.width / size.height;
  useEffect(() => {
    if (shape) learnShape(imageKey, shape);
  }, [learnShape, imageKey, shape]);
  return null;
}

interface ItemProps extends Dragging {
  garment: LaidGarment;
  /** Where it is shown, which differs from its own place while it is dragged. */
  place: Place;
  boardWidth: number;
}

const frameOf = ({ garment, place, boardWidth }: ItemProps) => ({
  left: place.x * boardWidth,
  top: (place.y * boardWidth) / BOARD.ratio,
  width: place.width * boardWidth,
  height: (place.width * boardWidth) / garment.ratio,
});

function Item(
  props: ItemProps & { ownerId: string; zIndex: number; selected: boolean; onPress: () => void },
) {
  const { garment, place, boardWidth, ownerId, zIndex, selected, onPress } = props;
  const frame = frameOf(props);
  const drag = useDrag(
    place,
    (from, dx, dy) => moved(from, garment.ratio, dx / boardWidth, (dy * BOARD.ratio) / boardWidth),
    props,
  );
  const name = garmentName(garment);
  return (
    <View {...drag} style={[styles.item, frame, { zIndex }]}>
      <GarmentPicture
        key={JSON.stringify([garment.imageKey, garment.crop])}
        {...{ ownerId, garment }}
        width={frame.width}
      />
      <Tappable
        testID={`board-item-${garment.piece?.key ?? garment.item.id}`}
        label={name}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
      {selected && <View style={styles.outline} />}
    </View>
  );
}

function Corner(props: ItemProps) {
  const { garment, place, boardWidth } = props;
  const { ratio } = garment;
  const { left, top, width, height } = frameOf(props);
  // It grows about its middle, by as much as keeps the corner level with the finger.
  const drag = useDrag(
    place,
    (from, dx, dy) => {
      const gained = (2 * (dx + dy / ratio)) / (1 + 1 / ratio ** 2);
      return resized(from, ratio, 1 + gained / (from.width * boardWidth));
    },
    props,
  );
  const within = (at: number, side: number) => Math.min(at - sizes.target / 2, side - sizes.target);
  const spot = {
    left: within(left + width, boardWidth),
    top: within(top + height, boardWidth / BOARD.ratio),
  };
  return (
    <View testID="board-resize" aria-hidden {...drag} style={[styles.corner, spot]}>
      <View style={styles.knob}>
        <Icon glyph={MoveDiagonal} tone="inverse" small />
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  room: { flex: 1, ...centred },
  board: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: BOARD.ground,
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as ViewStyle }),
  },
  ground: { flex: 1, padding: space.xl, ...centred },
  item: { position: 'absolute' },
  outline: {
    position: 'absolute',
    inset: -space.xs,
    pointerEvents: 'none',
    borderWidth: sizes.border,
    borderColor: colors.control,
    borderRadius: radii.control,
  },
  corner: {
    position: 'absolute',
    zIndex: BOARD.items + 1,
    width: sizes.target,
    height: sizes.target,
    ...centred,
  },
  knob: {
    padding: space.xs,
    borderRadius: radii.full,
    backgroundColor: colors.control,
    ...shadows.thumb,
  },
});
