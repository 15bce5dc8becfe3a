import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '#/components/design-system/Chip';
import { Section } from '#/components/design-system/Section';
import type { Scope } from '#/components/insights/scope';
import { topPiecesOf } from '#/state/insights/figures';
import { space } from '#/theme';

/** Shows nothing for a client who names no pieces. */
export const TopPieces = memo(function TopPieces({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const most = topPiecesOf(scope);
  if (most.length === 0) return null;

  return (
    <Section testID="brief-pieces" title={t('clients.brief.pieces')} style={styles.section}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.chips}
      >
        {most.map(({ key, name, wearCount: count }) => (
          <Chip
            key={key}
            testID={`brief-piece-${key}`}
            label={name}
            detail={t('insights.times', { count })}
            name={`${name}, ${t('common.wears', { count })}`}
            onPress={() => scope.openPiece(name)}
          />
        ))}
      </ScrollView>
    </Section>
  );
});

const styles = StyleSheet.create({
  section: { gap: 0 },
  bleed: { marginHorizontal: -space.lg },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
