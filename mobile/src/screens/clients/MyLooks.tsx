import {
  DAYS_UNTIL_IGNORED,
  outcomesFor,
  type LookOutcome,
  type Outcomes,
} from '@lookbook/core/stylists/outcomes';
import { FlashList } from '@shopify/flash-list';
import Shirt from 'lucide-react-native/icons/shirt';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { readableColumn } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useUser } from '../../stores/account';
import type { LookbookView, LookView } from '../../stores/lookbook';
import { useToday } from '../../stores/today';
import { space } from '../../theme';
import { FigureRow, FigureTile } from './FigureTile';
import { OutcomeRow } from './OutcomeRow';

const keyOf = ({ look }: LookOutcome<LookView>) => look.id;
const renderRow = ({ item }: { item: LookOutcome<LookView> }) => <OutcomeRow outcome={item} />;

/** How the stylist's own Looks have fared with this client. */
export function MyLooks({ lookbook: { looks } }: { lookbook: LookbookView }) {
  const { t } = useTranslation();
  const stylistId = useUser().id;
  const today = useToday();
  const fared = useMemo(() => outcomesFor(stylistId, looks, today), [stylistId, looks, today]);

  if (fared.outcomes.length === 0) {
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
    <FlashList
      testID="my-looks"
      data={fared.outcomes}
      keyExtractor={keyOf}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={readableColumn}
      ListHeaderComponent={<Summary fared={fared} />}
      ListFooterComponent={
        <View style={styles.part}>
          <Text variant="caption" tone="muted">
            {t('clients.mine.ignoredMeans', { days: DAYS_UNTIL_IGNORED })}
          </Text>
        </View>
      }
    />
  );
}

function Summary({ fared }: { fared: Outcomes<LookView> }) {
  const { t } = useTranslation();
  const count = fared.usualDaysToFirstWear;
  return (
    <Section
      title={t('clients.mine.title')}
      subtitle={count === null ? undefined : t('clients.mine.usualWait', { count })}
      style={styles.part}
    >
      <FigureRow>
        {(['worn', 'loved', 'ignored'] as const).map(figure => (
          <FigureTile
            key={figure}
            testID={`my-looks-${figure}`}
            value={t('clients.mine.outOf', { count: fared[figure], total: fared.outcomes.length })}
            label={t(`clients.mine.${figure}`)}
          />
        ))}
      </FigureRow>
    </Section>
  );
}

const styles = StyleSheet.create({ part: { paddingVertical: space.sm } });
