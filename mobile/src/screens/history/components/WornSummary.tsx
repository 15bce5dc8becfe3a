import { notWorn } from '@lookbook/core/insights/rankings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DESTINATION_ICONS, slugOf } from '#/components/design-system/destination-icons';
import { Icon } from '#/components/design-system/Icon';
import { readableColumn } from '#/components/design-system/Screen';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { MostWornCard } from '#/components/insights/MostWornCard';
import type { Scope } from '#/components/insights/scope';
import { formatNumber } from '#/format/numbers';
import { useAppNavigation } from '#/navigation/types';
import { figureOf } from '#/state/insights/figures';
import { colors, grid, radii, space, typography } from '#/theme';

const FURTHER = ['Calendar', 'Insights'] as const;

/** The top bar of What I've Worn. */
export function WornSummary({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = figureOf(scope, notWorn).length;
  const label = t('history.worn.notWorn');
  return (
    <View style={[readableColumn, styles.summary]}>
      {scope.looks.some(look => look.wearCount > 0) && <MostWornCard scope={scope} />}
      <View style={styles.tiles}>
        <Tappable
          testID="not-worn-count"
          label={`${formatNumber(count)} ${label}`}
          onPress={() => scope.openFigure({ figure: 'notWorn' })}
          style={[styles.tile, styles.wide]}
        >
          <Text variant="title">{formatNumber(count)}</Text>
          <Text variant="caption" tone="muted" centered>
            {label}
          </Text>
        </Tappable>
        {FURTHER.map(name => (
          <Tappable
            key={name}
            testID={`worn-${slugOf(name)}`}
            label={t(`menu.${name}`)}
            onPress={() => navigation.navigate(name, scope.owner)}
            style={styles.tile}
          >
            <View style={styles.icon}>
              <Icon glyph={DESTINATION_ICONS[name]} />
            </View>
            <Text variant="caption" tone="muted" centered>
              {t(`menu.${name}`)}
            </Text>
          </Tappable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
  tiles: { flexDirection: 'row', gap: grid.gap },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.md,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  wide: { flexGrow: 2, flexShrink: 1 },
  icon: { height: typography.title.lineHeight, justifyContent: 'center' },
});
