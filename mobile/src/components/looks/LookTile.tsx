import type { CalendarDate } from '@lookbook/core/dates';
import { isWornOn } from '@lookbook/core/wears/worn-look';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type Glyph, Icon } from '#/components/design-system/Icon';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { formatLastWorn } from '#/format/dates';
import { lookName } from '#/format/looks';
import type { LookView } from '#/state/lookbook/lookbook';
import { colors, grid, radii, sizes, space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';
import { Photo } from './Photo';
import { SyncBadge } from './SyncBadge';

export interface LookTileProps {
  look: LookView;
  today: CalendarDate;
  onPress: (look: LookView) => void;
  onLongPress?: (look: LookView) => void;
  /** Adds the corner button that logs today's wear. */
  onWear?: (look: LookView) => void;
  /** Makes the tile a checkbox. */
  selected?: boolean;
  /** Takes the place of when it was last worn. */
  badge?: string;
  testID?: string;
  /** Gives it a width; its height follows. */
  style?: StyleProp<ViewStyle>;
}

const FAVOURITE = t('look.favourite');
const WEAR = t('look.wear');

export const LookTile = memo(function LookTile(props: LookTileProps) {
  const { look, today, onPress, onLongPress, onWear, selected } = props;
  const selecting = selected !== undefined;
  const wornToday = isWornOn(look, today);
  const badge = props.badge ?? formatLastWorn(wornToday ? today : look.lastWornAt, today);
  const name = lookName(look);
  const description = [
    name,
    look.favourite && FAVOURITE,
    look.authorName && t('look.styledBy', { name: look.authorName }),
    look.syncState !== 'saved' && t(`look.${look.syncState}`),
    badge,
  ];

  return (
    <View style={props.style}>
      <Tappable
        testID={props.testID ?? `look-tile-${look.id}`}
        label={description.filter(Boolean).join('. ')}
        role={selecting ? 'checkbox' : 'button'}
        aria-checked={selected}
        onPress={() => onPress(look)}
        onLongPress={onLongPress && (() => onLongPress(look))}
      >
        <Photo photo={look.photo} style={styles.photo} />
        {(look.favourite || !!look.authorName) && (
          <View style={styles.marks}>
            {look.favourite && <Icon glyph={Heart} tone="danger" tiny filled />}
            {!!look.authorName && <Icon glyph={Sparkles} tiny />}
          </View>
        )}
        {look.syncState !== 'saved' && <SyncBadge look={look} style={styles.sync} />}
        {selecting && (
          <View style={[styles.photo, styles.over, selected && styles.selected]}>
            <View style={[styles.corner, styles.checkbox]}>
              <Disc glyph={selected ? Check : undefined} on={selected} />
            </View>
          </View>
        )}
        <TileCaption text={badge} isNew={!props.badge && !look.lastWornAt} strong={wornToday} />
      </Tappable>
      {onWear && !selecting && (
        <Tappable
          testID={`look-wear-${look.id}`}
          label={t('look.wearTodayNamed', { name })}
          onPress={() => onWear(look)}
          style={[styles.corner, styles.wear]}
        >
          {wornToday ? <Disc glyph={Check} on /> : WEAR_PILL}
        </Tappable>
      )}
    </View>
  );
});

/** Beneath the photo, where it covers nothing that is worn. */
export const TileCaption = memo(function TileCaption(props: {
  text: string;
  isNew?: boolean;
  strong?: boolean;
}) {
  const stands = props.isNew || props.strong;
  return (
    <View style={styles.caption}>
      {props.isNew && <View style={styles.dot} />}
      <Text
        variant={stands ? 'captionStrong' : 'caption'}
        tone={stands ? 'default' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {props.text}
      </Text>
    </View>
  );
});

export const Disc = memo(function Disc({ glyph, on }: { glyph?: Glyph; on: boolean }) {
  return (
    <View style={[styles.disc, on && styles.discOn, !glyph && styles.discEmpty]}>
      {glyph && <Icon glyph={glyph} tone={on ? 'inverse' : 'default'} small />}
    </View>
  );
});

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: grid.tileRatio, borderRadius: radii.tile },
  over: { position: 'absolute' },
  marks: {
    position: 'absolute',
    top: space.xs + space.xxs,
    left: space.xs + space.xxs,
    gap: space.xs,
    padding: space.xs,
    borderRadius: radii.full,
    backgroundColor: colors.overPhoto,
  },
  sync: {
    position: 'absolute',
    left: space.xs,
    bottom: sizes.tileCaption + space.xs,
    paddingVertical: space.xxs,
  },
  caption: {
    height: sizes.tileCaption,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
  },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radii.full,
    backgroundColor: colors.highlight,
  },
  wear: { alignItems: 'flex-end', justifyContent: 'flex-start', padding: space.xs + space.xxs },
  wearPill: {
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.overPhoto,
  },
  selected: { borderWidth: sizes.selectionBorder, borderColor: colors.control },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkbox: { padding: space.xs },
  disc: {
    width: sizes.tileButton,
    height: sizes.tileButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.overPhoto,
  },
  discOn: { backgroundColor: colors.control },
  discEmpty: { borderWidth: sizes.border, borderColor: colors.outline },
});

const WEAR_PILL = (
  <Text style={styles.wearPill} variant="captionStrong" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
    {WEAR}
  </Text>
);
