import { yearOf } from '@lookbook/core/dates';
import type { MonthOfLooks } from '@lookbook/core/insights/rotation';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { formatMonth, formatShortMonth } from '#/format/dates';
import { formatNumber } from '#/format/numbers';
import { colors, sizes, space, TIGHT_FONT_SCALE } from '#/theme';
import { t } from '#/translations';

const TALLEST = sizes.button;

interface Props {
  /** Each bar gets `<testID>-<month>`. */
  testID: string;
  months: readonly MonthOfLooks[];
  onPress: (month: string) => void;
}

/** Different Looks worn each month. Every bar is a button named with its figure, and the latest is in view. */
export function MonthChart({ testID, months, onPress }: Props) {
  const scroller = useRef<ScrollView>(null);
  const most = Math.max(1, ...months.map(({ count }) => count));
  return (
    <ScrollView
      ref={scroller}
      testID={testID}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      contentContainerStyle={styles.chart}
    >
      {months.map(({ month, count }) => {
        const height = Math.max(space.xxs, Math.round((TALLEST * count) / most));
        const opensLongYear = month.endsWith('-01') && months.length > 12;
        const tick = opensLongYear ? yearOf(month) : formatShortMonth(month);
        return (
          <Tappable
            key={month}
            testID={`${testID}-${month}`}
            label={t('insights.rotation.bar', { tick, count, month: formatMonth(month) })}
            onPress={() => onPress(month)}
            style={styles.column}
          >
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
              {tick}
            </Text>
            <View style={[styles.bar, count > 0 && styles.worn, { height }]} />
            <Text variant="captionStrong" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
              {formatNumber(count)}
            </Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1 },
  // On most phones this cuts a bar at the edge, which shows that there is more to scroll to.
  column: {
    minWidth: sizes.target + space.xs,
    flexGrow: 1,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    gap: space.xs,
  },
  bar: { width: space.xl, borderRadius: space.xs, backgroundColor: colors.chip },
  worn: { backgroundColor: colors.control },
});
