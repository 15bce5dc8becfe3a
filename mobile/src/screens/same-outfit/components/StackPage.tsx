import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { HeaderWord } from '#/components/design-system/Header';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { useToastRoom } from '#/components/design-system/text-scale';
import { useIsPainted } from '#/components/design-system/useValueAfterPaint';
import { useSeenParts } from '#/screens/same-outfit/hooks/useSeenParts';
import type { LookView } from '#/state/lookbook/lookbook';
import type { StackView, Verdict } from '#/state/merging/stacks';
import { sizes, space } from '#/theme';
import { t } from '#/translations';
import { StackCard } from './StackCard';

const HINT = 'hint';
/** More than a phone shows. */
const STACKS_AT_FIRST = 4;

interface Props {
  /** Each stack with what is ticked in it now. */
  verdicts: readonly Verdict[];
  total: number;
  isFirst: boolean;
  onToggle: (looks: readonly LookView[]) => void;
  onConfirm: (verdicts: readonly Verdict[]) => void;
  onNotTheSame: (stack: StackView) => void;
  onFinish: () => void;
}

/** Its button answers the stacks that have been in view: a screenful, or more after scrolling. */
export function StackPage({ verdicts, total, isFirst, onConfirm, onFinish, ...actions }: Props) {
  const keys = verdicts.map(({ stack }) => stack.key);
  const { seen, pageProps, measure } = useSeenParts(isFirst ? [HINT, ...keys] : keys);
  const judged = verdicts.filter(({ stack }) => seen.has(stack.key));
  const count = judged.filter(({ same }) => same.length > 1).length;
  const isPainted = useIsPainted();
  const later = total - verdicts.length;

  function button() {
    if (judged.length === 0) return { label: t('merging.stacks.scrollOn'), disabled: true };
    if (count === 0) return { label: t('merging.stacks.keepApart'), variant: 'outline' as const };
    return { label: t('merging.stacks.confirm', { count }) };
  }

  return (
    <Screen
      testID="same-outfit"
      title={t('merging.stacks.title')}
      subtitle={t('merging.stacks.left', { count: total })}
      scroll={false}
      endWidth={sizes.button}
      right={
        <HeaderWord
          testID="same-outfit-finish"
          label={t('merging.stacks.finish')}
          onPress={onFinish}
        />
      }
      footer={
        <Button testID="same-outfit-confirm" {...button()} onPress={() => onConfirm(judged)} />
      }
    >
      <ScrollView testID="same-outfit-stacks" {...pageProps} contentContainerStyle={readableColumn}>
        {isFirst && (
          <View onLayout={measure(HINT)}>
            <Text variant="small" tone="muted">
              {t('merging.stacks.hint')}
            </Text>
          </View>
        )}
        {verdicts.slice(0, isPainted ? undefined : STACKS_AT_FIRST).map(verdict => (
          <View key={verdict.stack.key} onLayout={measure(verdict.stack.key)}>
            <StackCard {...verdict} {...actions} />
          </View>
        ))}
        <View style={[styles.end, { minHeight: useToastRoom() }]}>
          {later > 0 && (
            <Text variant="small" tone="muted" centered>
              {t('merging.stacks.more', { count: later })}
            </Text>
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ end: { paddingTop: space.lg } });
