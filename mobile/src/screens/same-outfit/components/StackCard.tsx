import Check from 'lucide-react-native/icons/check';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { HeaderWord } from '#/components/design-system/Header';
import { IconButton } from '#/components/design-system/IconButton';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import { Disc } from '#/components/looks/LookTile';
import { Photo } from '#/components/looks/Photo';
import { formatDate } from '#/format/dates';
import { lookName } from '#/format/looks';
import type { LookView } from '#/state/lookbook/lookbook';
import { isSure, type StackView, type Verdict } from '#/state/merging/stacks';
import { grid, radii, space } from '#/theme';
import { t } from '#/translations';

const COLUMNS = { enlarged: 2, few: 3, many: 4 };

interface Props extends Verdict {
  onToggle: (looks: readonly LookView[]) => void;
  onNotTheSame: (stack: StackView) => void;
}

/** Its page renders again for each card that is measured, and as it scrolls. */
export const StackCard = memo(function StackCard(props: Props) {
  const { stack, same, onToggle, onNotTheSame } = props;
  const [isLarge, setLarge] = useState(false);
  const { looks } = stack;
  const [count, id] = [looks.length, looks[0]?.id];
  const usualColumns = count > COLUMNS.few ? COLUMNS.many : COLUMNS.few;
  const width = `${100 / (isLarge ? COLUMNS.enlarged : usualColumns)}%` as const;
  const unticked = looks.filter(look => !same.includes(look));
  const title = isSure(stack) ? t('common.looks', { count }) : t('merging.stacks.unsure');

  return (
    <View testID={`stack-${id}`} role="group" aria-label={title} style={styles.stack}>
      <TightText>
        <View style={styles.heading}>
          <Text variant="smallStrong" style={styles.title}>
            {title}
          </Text>
          {unticked.length > 1 && (
            <HeaderWord
              testID={`stack-all-${id}`}
              label={t('merging.stacks.tickAll')}
              onPress={() => onToggle(unticked)}
            />
          )}
          <HeaderWord
            testID={`stack-not-the-same-${id}`}
            label={t('merging.stacks.notTheSame')}
            onPress={() => onNotTheSame(stack)}
          />
          <IconButton
            testID={`stack-enlarge-${id}`}
            label={t('merging.stacks.enlarge')}
            role="checkbox"
            aria-checked={isLarge}
            icon={isLarge ? ZoomOut : ZoomIn}
            tone="muted"
            onPress={() => setLarge(!isLarge)}
            style={styles.enlarge}
          />
        </View>
      </TightText>
      <View style={styles.tiles}>
        {looks.map((look, at) => {
          const isTicked = same.includes(look);
          const when = look.lastWornAt ? formatDate(look.lastWornAt) : t('look.neverWorn');
          const name = lookName(look);
          return (
            <Tappable
              key={look.id}
              testID={`stack-tile-${look.id}`}
              label={t('merging.stacks.tile', { place: at + 1, count, name, when })}
              role="checkbox"
              aria-checked={isTicked}
              onPress={() => onToggle([look])}
              style={[styles.tile, { width }]}
            >
              <Photo photo={look.photo} size={isLarge ? 'full' : 'thumb'} style={styles.photo} />
              <View style={styles.tick}>
                <Disc glyph={isTicked ? Check : undefined} on={isTicked} />
              </View>
              {look.wearCount > 1 && (
                <Badge
                  label={t('insights.times', { count: look.wearCount })}
                  variant="overPhoto"
                  style={styles.wears}
                />
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
});

const INSET = grid.gap / 2 + space.xs;

const styles = StyleSheet.create({
  stack: { paddingBottom: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1 },
  enlarge: { marginRight: -space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -grid.gap / 2 },
  tile: { padding: grid.gap / 2 },
  photo: { aspectRatio: grid.tileRatio, borderRadius: radii.tile },
  tick: { position: 'absolute', top: INSET, right: INSET },
  wears: { position: 'absolute', bottom: INSET, left: INSET },
});
