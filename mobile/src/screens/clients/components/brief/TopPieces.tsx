import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Section } from '#/components/design-system/Section';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import type { Scope } from '#/components/insights/scope';
import { PiecePicture } from '#/components/looks/PiecePicture';
import { topPiecesOf } from '#/state/insights/figures';
import { space } from '#/theme';

const PICTURE_WIDTH = 80;

/** Shows nothing for a client who names no pieces. */
export const TopPieces = memo(function TopPieces({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const most = topPiecesOf(scope);
  if (most.length === 0) return null;

  return (
    <Section testID="brief-pieces" title={t('clients.brief.pieces')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bleed}
        contentContainerStyle={styles.pieces}
      >
        {most.map(piece => (
          <Tappable
            key={piece.key}
            testID={`brief-piece-${piece.key}`}
            label={`${piece.name}, ${t('common.wears', { count: piece.wearCount })}`}
            onPress={() => scope.openPiece(piece.name)}
            style={styles.piece}
          >
            <PiecePicture piece={piece} style={styles.picture} />
            <Text variant="captionStrong" numberOfLines={1}>
              {piece.name}
            </Text>
            <Text variant="caption" tone="muted">
              {t('insights.times', { count: piece.wearCount })}
            </Text>
          </Tappable>
        ))}
      </ScrollView>
    </Section>
  );
});

const styles = StyleSheet.create({
  piece: { width: PICTURE_WIDTH },
  picture: { width: PICTURE_WIDTH, marginBottom: space.xs },
  bleed: { marginHorizontal: -space.lg },
  pieces: { gap: space.sm, paddingHorizontal: space.lg },
});
