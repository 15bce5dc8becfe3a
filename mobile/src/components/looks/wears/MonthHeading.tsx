import type { MonthCount } from '@lookbook/core/insights/diary';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { readableColumn } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { formatMonth } from '#/format/dates';
import { colors, space, TIGHT_FONT_SCALE, typography } from '#/theme';
import { t } from '#/translations';

const takesTwoLines = (fontScale: number) => fontScale > TIGHT_FONT_SCALE;

export function monthHeadingHeight(fontScale: number): number {
  const secondLine = takesTwoLines(fontScale) ? typography.small.lineHeight : 0;
  return Math.ceil((typography.heading.lineHeight + secondLine) * fontScale) + 2 * space.sm;
}

export const MonthHeading = memo(function MonthHeading(props: MonthCount & { fontScale: number }) {
  const { month, count, fontScale } = props;
  return (
    <View
      testID={`wear-month-${month}`}
      style={[readableColumn, styles.heading, !takesTwoLines(fontScale) && styles.oneLine]}
    >
      <Text role="heading" variant="heading" numberOfLines={1} adjustsFontSizeToFit>
        {formatMonth(month)}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {t('common.wears', { count })}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { flex: 1, paddingVertical: space.sm, backgroundColor: colors.page },
  oneLine: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
