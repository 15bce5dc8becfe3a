import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Section } from '#/components/design-system/Section';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { useOverlay } from '#/components/design-system/useOverlay';
import { LookPickerSheet } from '#/components/looks/LookPickerSheet';
import { Photo } from '#/components/looks/Photo';
import { formatLastWorn } from '#/format/dates';
import { lookName } from '#/format/looks';
import type { LookbookView, LookView } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';
import { colors, grid, radii, space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';

const PLACES = [0, 1, 2];

interface Props {
  lookbook: LookbookView;
  /** Likeliest first. Undefined while the server is asked, and null if it gave no answer. */
  lookIds: readonly string[] | null | undefined;
  title: string;
  /** Says what a tap does. */
  outcome: string;
  disabled: boolean;
  onChoose: (look: LookView) => void;
}

/** It has its full size from the start, so that nothing moves when the answer comes. */
export function LikelyLooks({ lookbook, lookIds, title, outcome, disabled, onChoose }: Props) {
  const today = useToday();
  const picking = useOverlay();
  const likely = lookIds?.flatMap(id => lookbook.lookById.get(id) ?? []) ?? [];
  const status = lookIds === undefined ? 'asking' : lookIds === null ? 'noAnswer' : 'none';

  const tile = (look: LookView) => (
    <Tappable
      testID={`likely-look-${look.id}`}
      label={[lookName(look), formatLastWorn(look.lastWornAt, today), outcome].join('. ')}
      disabled={disabled}
      onPress={() => onChoose(look)}
      style={styles.fill}
    >
      <Photo photo={look.photo} style={[styles.fill, styles.rounded]} />
    </Tappable>
  );

  return (
    <Section testID="likely-looks" title={title} subtitle={outcome}>
      <View style={styles.row}>
        {PLACES.map(place => (
          <View key={place} style={styles.place}>
            {likely[place] && tile(likely[place])}
          </View>
        ))}
        <View style={styles.place}>
          <Tappable
            testID="likely-other"
            label={t('capture.likely.pick')}
            disabled={disabled}
            onPress={picking.open}
            style={[styles.fill, styles.rounded, styles.plain]}
          >
            <Icon glyph={Search} />
            <Text variant="caption" centered maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
              {t('capture.likely.pick')}
            </Text>
          </Tappable>
        </View>
        {likely.length === 0 && (
          <View style={[styles.rounded, styles.plain, styles.status]}>
            <Text
              testID="likely-status"
              variant="small"
              tone="muted"
              centered
              maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            >
              {t(`capture.likely.${status}`)}
            </Text>
          </View>
        )}
      </View>
      <LookPickerSheet
        {...picking.props}
        testID="likely-picker"
        title={t('capture.likely.pickTitle')}
        subtitle={outcome}
        looks={lookbook.looks}
        onPress={look => picking.closeThen(() => onChoose(look))}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: grid.gap },
  place: { flex: 1, aspectRatio: grid.tileRatio },
  fill: { flex: 1 },
  rounded: { borderRadius: radii.tile },
  plain: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.surface,
  },
  // Over the three empty places.
  status: { ...StyleSheet.absoluteFill, right: '25%', marginRight: grid.gap / 4 },
});
