import type { Likeness } from '@lookbook/core/garments/likeness';
import {
  NEAREST_FIRST,
  type OwnedAlike,
  ownedAlike,
  prepareAlike,
} from '@lookbook/core/insights/owned-alike';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { DESTINATION_ICONS } from '#/components/design-system/destination-icons';
import { EmptyState } from '#/components/design-system/EmptyState';
import { Field } from '#/components/design-system/Field';
import { Icon } from '#/components/design-system/Icon';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { Card, Section } from '#/components/design-system/Section';
import { Text } from '#/components/design-system/Text';
import { useValueAfterPaint } from '#/components/design-system/useValueAfterPaint';
import { type Scope, useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { afterPaint } from '#/device/system/after-paint';
import { formatLastWorn } from '#/format/dates';
import { formatUse } from '#/format/looks';
import type { ScreenProps } from '#/navigation/types';
import type { LookView } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { t } from '#/translations';
import { LooksBelow } from './components/LooksBelow';
import { PieceTiles } from './components/PieceTiles';

const PIECES_AT_FIRST = 3;
const PIECES_AT_A_TIME = 12;

export function BeforeYouBuyScreen({ route, navigation }: ScreenProps<'BeforeYouBuy'>) {
  const scope = useScope(undefined, 'all');
  const [typed, setTyped] = useState(String(route.params?.query ?? ''));
  const query = useValueAfterPaint(typed.trim());
  const found = useMemo(
    () => ownedAlike(scope.looks, query, scope.pieces),
    [scope.looks, scope.pieces, query],
  );
  const state = query ? 'nothing' : 'start';
  const { closest } = found;

  return (
    <Screen testID="before-you-buy-screen" title={t('menu.BeforeYouBuy')} scroll={false}>
      <View style={[readableColumn, styles.search]}>
        <Field
          testID="buy-query"
          label={t('insights.buy.label')}
          placeholder={t('insights.buy.placeholder')}
          autoFocus={!route.params?.query}
          autoCapitalize="none"
          enterKeyHint="search"
          leading={<Icon glyph={Search} tone="muted" small />}
          value={typed}
          onChangeText={setTyped}
          onFocus={() => void afterPaint().then(() => prepareAlike(scope.looks, scope.pieces))}
          onBlur={() => navigation.setParams({ query: typed.trim() || undefined })}
        />
      </View>
      <WhenReady scope={scope}>
        {closest ? (
          <LooksBelow key={query} testID="buy-looks" scope={scope} looks={found.looks}>
            <Verdict {...{ scope, found, closest }} />
            {NEAREST_FIRST.map(name => (
              <PieceGroup
                key={name}
                {...{ scope, name }}
                pieces={found[name]}
                titled={name !== closest}
              />
            ))}
            {found.looks.length > 0 && (
              <Section title={t('insights.buy.looks', { count: found.looks.length })} />
            )}
          </LooksBelow>
        ) : (
          <EmptyState
            testID={query ? 'buy-verdict-none' : 'buy-start'}
            icon={DESTINATION_ICONS.BeforeYouBuy}
            title={t(`insights.buy.${state}Title`)}
            message={t(`insights.buy.${state}Message`)}
          />
        )}
      </WhenReady>
    </Screen>
  );
}

interface VerdictProps {
  scope: Scope;
  found: OwnedAlike<LookView>;
  closest: Likeness | 'mentioned';
}

function Verdict({ scope, found, closest }: VerdictProps) {
  const count = found[closest === 'mentioned' ? 'looks' : closest].length;
  return (
    <Card
      testID={closest === 'same' ? 'buy-verdict-owned' : 'buy-verdict-similar'}
      style={styles.verdict}
    >
      <Text role="status" accessibilityLiveRegion="polite" variant="heading">
        {t(`insights.buy.verdict.${closest}`, { count })}
      </Text>
      {closest !== 'mentioned' && (
        <Text variant="small" tone="muted">
          {formatUse(found, scope.today)}
        </Text>
      )}
    </Card>
  );
}

interface GroupProps {
  scope: Scope;
  name: Likeness;
  /** The closest group needs no title, as the verdict is above it. */
  titled: boolean;
  pieces: OwnedAlike<LookView>['same'];
}

function PieceGroup({ scope, name, titled, pieces }: GroupProps) {
  const [limit, setLimit] = useState(PIECES_AT_FIRST);
  if (!pieces.length) return null;
  const tiles = pieces.slice(0, limit).map(piece => ({
    testID: `buy-${name}-${piece.key}`,
    piece,
    facts: [
      ...(piece.wearCount ? [t('common.wears', { count: piece.wearCount })] : []),
      piece.archived ? t('look.archived') : formatLastWorn(piece.lastWornAt, scope.today),
    ],
  }));
  return (
    <View style={styles.group}>
      {titled && name !== 'same' && <Section title={t(`insights.buy.${name}`)} />}
      <PieceTiles {...{ scope, tiles }} />
      {pieces.length > limit && (
        <Button
          testID={`buy-more-${name}`}
          label={t('insights.buy.more')}
          variant="text"
          compact
          onPress={() => setLimit(limit + PIECES_AT_A_TIME)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: space.md },
  group: { gap: space.sm },
  verdict: { gap: space.xxs },
});
