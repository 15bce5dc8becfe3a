import type { CalendarDate } from '@lookbook/core/dates';
import { isWornOn } from '@lookbook/core/wears/worn-look';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { type Glyph, Icon } from '#/components/design-system/Icon';
import { Tappable } from '#/components/design-system/Tappable';
import { formatLastWorn } from '#/format/dates';
import { lookName } from '#/format/looks';
import type { LookView } from '#/state/lookbook/lookbook';
import { colors, grid, radii, sizes, space } from '#/theme';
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

export const LookTile = memo(function LookTile(props: LookTileProps) {
  const { look, today, onPress, onLongPress, onWear, selected } = props;
  const selecting = selected !== undefined;
  const wornToday = isWornOn(look, today);
  const badge = props.badge ?? formatLastWorn(wornToday ? today : look.lastWornAt, today);
  const status = wornToday ? 'strong' : look.lastWornAt ? 'overPhoto' : 'highlight';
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
        style={styles.tile}
      >
        <Photo photo={look.photo} style={styles.photo} />
        {look.favourite && (
          <View style={styles.heart}>
            <Icon glyph={Heart} tone="danger" small filled />
          </View>
        )}
        {!!look.authorName && <Badge label={look.authorName} style={styles.badge} />}
        {look.syncState !== 'saved' && <SyncBadge look={look} style={styles.badge} />}
        <Badge label={badge} variant={props.badge ? 'overPhoto' : status} style={styles.badge} />
        {selecting && (
          <View style={[styles.photo, selected && styles.selected]}>
            <View style={[styles.corner, styles.checkbox]}>
              <Disc glyph={selected ? Check : undefined} on={selected} />
            </View>
          </View>
        )}
      </Tappable>
      {onWear && !selecting && (
        <Tappable
          testID={`look-wear-${look.id}`}
          label={t('look.wearTodayNamed', { name })}
          onPress={() => onWear(look)}
          style={styles.corner}
        >
          <Disc glyph={wornToday ? Check : CalendarPlus} on={wornToday} />
        </Tappable>
      )}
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
  tile: {
    aspectRatio: grid.tileRatio,
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingBottom: space.sm,
  },
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.tile },
  heart: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    padding: space.xs,
    borderRadius: radii.full,
    backgroundColor: colors.overPhoto,
  },
  badge: {
    alignSelf: 'center',
    paddingVertical: space.xxs,
    paddingHorizontal: space.sm - space.xxs,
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

/** For tiles of photos that are not Looks yet. */
export const tileStyles = styles;
