import {
  DAYS_UNTIL_IGNORED,
  type LookOutcome,
  type Outcomes,
  outcomesFor,
} from '@lookbook/core/stylists/outcomes';
import Shirt from 'lucide-react-native/icons/shirt';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '#/components/design-system/Chip';
import { EmptyState } from '#/components/design-system/EmptyState';
import { List } from '#/components/design-system/List';
import { readableColumn } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { Stat, StatRow } from '#/components/insights/Stat';
import { ServiceResults } from '#/components/styling/ServiceResults';
import { dateOf } from '#/format/dates';
import { formatNumber } from '#/format/numbers';
import type { LookView } from '#/state/lookbook/lookbook';
import { useUser } from '#/state/session/account';
import { useToday } from '#/state/session/today';
import { sizes, space } from '#/theme';
import { t } from '#/translations';
import { OutcomeRow } from './OutcomeRow';

const FIGURES = ['worn', 'loved', 'ignored'] as const;
type Shown = (typeof FIGURES)[number] | 'all';

const keyOf = ({ look }: LookOutcome<LookView>) => look.id;
const renderRow = ({ item }: { item: LookOutcome<LookView> }) => <OutcomeRow outcome={item} />;

/** How the stylist's own Looks have fared with this client. */
export function MyLooks({ looks, serviceId }: { looks: readonly LookView[]; serviceId: string }) {
  const stylistId = useUser().id;
  const today = useToday();
  const [shown, setShown] = useState<Shown>('all');
  const fared = useMemo(
    () => outcomesFor(stylistId, looks, today, dateOf),
    [stylistId, looks, today],
  );

  if (fared.all.length === 0) {
    return (
      <EmptyState
        testID="my-looks-empty"
        icon={Shirt}
        title={t('clients.mine.emptyTitle')}
        message={t('clients.mine.emptyMessage')}
      />
    );
  }
  return (
    <List
      testID="my-looks"
      data={fared[shown]}
      keyExtractor={keyOf}
      renderItem={renderRow}
      contentContainerStyle={readableColumn}
      ListHeaderComponent={
        <View style={styles.part}>
          <ServiceResults serviceId={serviceId} looks={looks} />
          <Summary fared={fared} shown={shown} onShow={setShown} />
        </View>
      }
      ListFooterComponent={
        <Text variant="caption" tone="muted" style={styles.note}>
          {t('clients.mine.ignoredMeans', { days: DAYS_UNTIL_IGNORED })}
        </Text>
      }
    />
  );
}

interface SummaryProps {
  fared: Outcomes<LookView>;
  shown: Shown;
  onShow: (shown: Shown) => void;
}

function Summary({ fared, shown, onShow }: SummaryProps) {
  const count = fared.usualDaysToFirstWear;
  return (
    <View style={styles.part}>
      <StatRow>
        {FIGURES.map(figure => (
          <Stat
            key={figure}
            testID={`my-looks-${figure}`}
            value={formatNumber(fared[figure].length)}
            label={t(`clients.mine.${figure}`)}
            onPress={() => onShow(figure === shown ? 'all' : figure)}
          />
        ))}
      </StatRow>
      {count !== null && (
        <Text testID="my-looks-wait" variant="small" tone="muted">
          {t('clients.mine.usualWait', { count })}
        </Text>
      )}
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t(`clients.mine.heading.${shown}`, { count: fared[shown].length })}
        </Text>
        {shown !== 'all' && (
          <Chip testID="my-looks-all" label={t('common.seeAll')} onPress={() => onShow('all')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.sm },
  note: { paddingVertical: space.md },
  heading: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
