import {
  type Crop,
  type Edge,
  EDGES,
  moveEdges,
  turnedSize,
  WHOLE_PHOTO,
} from '@lookbook/core/crop';
import type { Point } from '@lookbook/core/pieces/picture';
import { type ReactNode, useRef, useState } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Picture } from '#/components/design-system/Picture';
import type { PhotoSize } from '#/device/types';
import { colors, radii, shadows, sizes, space } from '#/theme';
import { t } from '#/translations';

const HANDLES: readonly (readonly Edge[])[] = [
  ...EDGES.map(edge => [edge]),
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

/** A handle lies on its edge, and a phone takes no touch outside a view's parent. */
const MARGIN = sizes.target / 2;
/** A finger that taps also slides a little. */
const TAP_SLOP = 4;

interface Props {
  uri: string;
  /** Of the photo as it is stored. */
  size: PhotoSize;
  /** Clockwise quarter turns. `value` is a part of the turned photo. */
  turns?: number;
  value: Crop;
  onChange: (crop: Crop) => void;
  /** A touch on the photo that drags nothing. */
  onTap?: (at: Point) => void;
}

/** A photo with a frame to drag. It fills its parent; show `CropSteps` with it. */
export function CropFrame({ uri, size, turns = 0, value, onChange, onTap }: Props) {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const turned = turnedSize(size, turns);
  const scale = Math.max(
    0,
    Math.min((room.width - 2 * MARGIN) / turned.width, (room.height - 2 * MARGIN) / turned.height),
  );
  const [width, height] = [turned.width * scale, turned.height * scale];
  const [left, top] = [(room.width - width) / 2, (room.height - height) / 2];
  const frame = {
    left: left + value.x * width,
    top: top + value.y * height,
    width: value.width * width,
    height: value.height * height,
  };
  const upright = { width: size.width * scale, height: size.height * scale };

  const drag = (edges: readonly Edge[]) => ({
    crop: value,
    onDrag: (from: Crop, dx: number, dy: number) =>
      onChange(moveEdges(from, edges, dx / width, dy / height)),
  });
  const tapOn = (part: Crop) => ({
    onTap: (x: number, y: number) => onTap?.({ x: part.x + x / width, y: part.y + y / height }),
  });
  const along = (edges: readonly Edge[], first: Edge, last: Edge) =>
    edges.includes(first) ? 0 : edges.includes(last) ? 1 : 0.5;
  const [right, bottom] = [frame.left + frame.width, frame.top + frame.height];
  const shades = [
    { left, top, width, height: frame.top - top },
    { left, top: bottom, width, height: top + height - bottom },
    { ...frame, left, width: frame.left - left },
    { ...frame, left: right, width: left + width - right },
  ];

  return (
    <View
      testID="crop-stage"
      accessible
      role="img"
      aria-label={t('photos.crop.frame', {
        width: Math.round(100 * value.width),
        height: Math.round(100 * value.height),
      })}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={styles.stage}
    >
      <View style={[upright, { transform: [{ rotate: `${90 * turns}deg` }] }]}>
        <Picture uri={uri} fit="contain" />
      </View>
      {shades.map((shade, side) => (
        <View key={side} style={[styles.shade, shade]} />
      ))}
      {onTap && (
        <Draggable
          testID="crop-photo"
          crop={value}
          {...tapOn(WHOLE_PHOTO)}
          style={[styles.photo, { left, top, width, height }]}
        />
      )}
      <Draggable
        testID="crop-frame"
        {...drag(EDGES)}
        {...tapOn(value)}
        style={[styles.frame, frame]}
      />
      {HANDLES.map(edges => (
        <Draggable
          key={edges.join()}
          testID={`crop-handle-${edges.join('-')}`}
          {...drag(edges)}
          style={[
            styles.handle,
            {
              left: frame.left + along(edges, 'left', 'right') * frame.width - MARGIN,
              top: frame.top + along(edges, 'top', 'bottom') * frame.height - MARGIN,
            },
          ]}
        >
          <View style={styles.knob} />
        </Draggable>
      ))}
    </View>
  );
}

interface DraggableProps {
  testID: string;
  crop: Crop;
  /** With the crop as it was when the finger came down, and the finger's way since. */
  onDrag?: (from: Crop, dx: number, dy: number) => void;
  /** With the place in this view. */
  onTap?: (x: number, y: number) => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function Draggable({ crop, onDrag, onTap, ...view }: DraggableProps) {
  const hasMoved = useRef(false);
  const start = useRef({ crop, x: 0, y: 0, locationX: 0, locationY: 0 });
  return (
    <View
      {...view}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX: x, pageY: y, locationX, locationY } }) => {
        start.current = { crop, x, y, locationX, locationY };
        hasMoved.current = false;
      }}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
        const { crop: from, x, y } = start.current;
        hasMoved.current ||= Math.hypot(pageX - x, pageY - y) > TAP_SLOP;
        if (hasMoved.current || !onTap) onDrag?.(from, pageX - x, pageY - y);
      }}
      onResponderRelease={() => {
        if (!hasMoved.current) onTap?.(start.current.locationX, start.current.locationY);
      }}
    />
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as ViewStyle }),
  },
  photo: { position: 'absolute' },
  shade: { position: 'absolute', backgroundColor: colors.scrim },
  frame: { position: 'absolute', borderWidth: sizes.border, borderColor: colors.page },
  handle: {
    position: 'absolute',
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: space.lg,
    height: space.lg,
    borderRadius: radii.full,
    borderWidth: space.xxs,
    borderColor: colors.page,
    backgroundColor: colors.control,
    ...shadows.thumb,
  },
});
