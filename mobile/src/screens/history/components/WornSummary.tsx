import { notWorn } from '@lookbook/core/insights/rankings';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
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
import { colors, radii, space } from '#/theme';

/** The top bar of What I've Worn. */
export function WornSummary({ scope, onSearch }: { scope: Scope; onSearch: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = figureOf(scope, notWorn).length;
  return (
    <View style={[readableColumn, styles.summary]}>
      {scope.looks.some(look => look.wearCount > 0) && <MostWornCard scope={scope} />}
      <ListRow
        testID="worn-insights"
        title={t('menu.Insights')}
        subtitle={t('history.worn.insightsHint', { context: scope.voice })}
        icon={DESTINATION_ICONS.Insights}
        last
        onPress={() => navigation.navigate('Insights', scope.owner)}
        style={styles.insights}
      />
      <ChipGroup>
        <Chip
          testID="not-worn-count"
          label={`${formatNumber(count)} ${t('history.worn.notWorn')}`}
          quiet
          onPress={() => scope.openFigure({ figure: 'notWorn' })}
        />
        <Chip
          testID="worn-calendar"
          label={t('menu.Calendar')}
          icon={DESTINATION_ICONS.Calendar}
          quiet
          onPress={() => navigation.navigate('Calendar', scope.owner)}
        />
        <Chip
          testID="worn-search-open"
          label=""
          name={t('days.note.search')}
          icon={Search}
          quiet
          onPress={onSearch}
        />
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, paddingTop: space.xs, paddingBottom: space.sm },
  insights: {
    marginTop: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radii.button,
    backgroundColor: colors.tile,
  },
});
