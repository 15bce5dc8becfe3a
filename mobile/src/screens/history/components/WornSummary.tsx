import { notWorn } from '@lookbook/core/insights/rankings';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { DESTINATION_ICONS } from '#/components/design-system/destination-icons';
import { ListRow } from '#/components/design-system/ListRow';
import { readableColumn } from '#/components/design-system/Screen';
import { MostWornCard } from '#/components/insights/MostWornCard';
import type { Scope } from '#/components/insights/scope';
import { formatNumber } from '#/format/numbers';
import { useAppNavigation } from '#/navigation/types';
import { figureOf } from '#/state/insights/figures';
import { sizes, space } from '#/theme';
import { t } from '#/translations';

/** The top bar of What I've Worn. */
export function WornSummary({ scope, onSearch }: { scope: Scope; onSearch: () => void }) {
  const navigation = useAppNavigation();
  const count = figureOf(scope, notWorn).length;
  return (
    <View style={[readableColumn, styles.summary]}>
      {scope.looks.some(look => look.wearCount > 0) && <MostWornCard scope={scope} />}
      <ListRow
        testID="not-worn-count"
        title={t('history.worn.notWorn')}
        value={formatNumber(count)}
        onPress={() => scope.openFigure({ figure: 'notWorn' })}
        style={styles.notWorn}
      />
      <ChipGroup>
        <Chip
          testID="worn-insights"
          label={t('menu.Insights')}
          icon={DESTINATION_ICONS.Insights}
          onPress={() => navigation.navigate('Insights', scope.owner)}
        />
        <Chip
          testID="worn-calendar"
          label={t('menu.Calendar')}
          icon={DESTINATION_ICONS.Calendar}
          onPress={() => navigation.navigate('Calendar', scope.owner)}
        />
        <Chip
          testID="worn-search-open"
          label=""
          name={t('days.note.search')}
          icon={Search}
          onPress={onSearch}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
  notWorn: { minHeight: sizes.target, paddingVertical: space.sm },
});
