import { moved, resized } from '@lookbook/core/boards/board';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CropIcon from 'lucide-react-native/icons/crop';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { IconButton } from '#/components/design-system/IconButton';
import { PageScroll } from '#/components/design-system/PageScroll';
import { readableColumn } from '#/components/design-system/Screen';
import { SwitchRow } from '#/components/design-system/SwitchRow';
import { Text } from '#/components/design-system/Text';
import { PinnedText } from '#/components/design-system/text-scale';
import type { Board } from '#/screens/board/hooks/useBoard';
import type { LaidGarment } from '#/state/boards/finish';
import { colors, radii, space } from '#/theme';
import { t } from '#/translations';
import { garmentName } from './garment-name';

const STEP = { across: 0.03, down: 0.02, size: 1.1 };

interface Props {
  board: Board;
  garment: LaidGarment;
  onDone: () => void;
}

/** For the selected garment. Its steps do with taps, keys or a screen reader what dragging does. */
export function Tools({ board, garment, onDone }: Props) {
  const { item, place, ratio } = garment;
  const name = garmentName(garment);
  const steps = [
    ['left', ArrowLeft, moved(place, ratio, -STEP.across, 0)],
    ['up', ArrowUp, moved(place, ratio, 0, -STEP.down)],
    ['down', ArrowDown, moved(place, ratio, 0, STEP.down)],
    ['right', ArrowRight, moved(place, ratio, STEP.across, 0)],
    ['smaller', Minus, resized(place, ratio, 1 / STEP.size)],
    ['larger', Plus, resized(place, ratio, STEP.size)],
  ] as const;

  return (
    <PinnedText>
      <PageScroll testID="board-tools" contentContainerStyle={[readableColumn, styles.tools]}>
        <View style={styles.row}>
          <Text role="heading" variant="heading" numberOfLines={1} style={styles.wide}>
            {name}
          </Text>
          <Button
            testID="board-done"
            label={t('common.done')}
            variant="text"
            compact
            onPress={onDone}
          />
        </View>
        <View style={styles.steps}>
          {steps.map(([step, icon, next]) => (
            <IconButton
              key={step}
              testID={`board-${step}`}
              label={t(`board.steps.${step}`, { name })}
              icon={icon}
              onPress={() => board.move(item.id, next)}
            />
          ))}
        </View>
        <View style={styles.row}>
          <Button
            testID="board-crop"
            label={t('board.crop')}
            icon={CropIcon}
            variant="outline"
            compact
            onPress={() => board.mark(item.id)}
            style={styles.wide}
          />
          <Button
            testID="board-remove"
            label={t('common.remove')}
            icon={Trash}
            variant="outline"
            compact
            onPress={() => board.remove(item.id)}
            style={styles.wide}
          />
        </View>
        <SwitchRow
          testID="board-background"
          title={t('board.keepBackground')}
          value={garment.keepBackground}
          onChange={keepBackground => board.change(item.id, { keepBackground })}
        />
      </PageScroll>
    </PinnedText>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.sm, paddingVertical: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wide: { flex: 1 },
  steps: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
});
