import { useIsFocused } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import X from 'lucide-react-native/icons/x';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { IconButton } from '#/components/design-system/IconButton';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import { useAppNavigation } from '#/navigation/types';
import { useImportedCount } from '#/state/drafts/imports';
import type { LookbookView } from '#/state/lookbook/lookbook';
import { putRepeatsAway, usePutAwayUpTo } from '#/state/merging/put-away';
import { isSure } from '#/state/merging/stacks';
import { useOpenStacks, useSuggestions } from '#/state/merging/suggestions';
import { colors, radii, space } from '#/theme';
import { t } from '#/translations';

/** A smaller import is read so soon that a line about the wait would only flash. */
const LONG_IMPORT = 10;

interface Props {
  lookbook: LookbookView;
  hidden: boolean;
  style: StyleProp<ViewStyle>;
}

/** Leads to "Same outfit?" when there are sure repeats, and after an import also doubtful ones. */
export function RepeatsLine({ lookbook, hidden, style }: Props) {
  const navigation = useAppNavigation();
  const suggestions = useSuggestions(lookbook, { polls: useIsFocused(), slows: true });
  const stacks = useOpenStacks(lookbook, suggestions.stacks);
  const upTo = usePutAwayUpTo();
  const imported = useImportedCount();
  if (hidden || upTo === undefined) return null;

  const hasNews = stacks.some(
    stack => (imported > 0 || isSure(stack)) && stack.looks.some(look => look.createdAt > upTo),
  );
  const isLooking = imported >= LONG_IMPORT && !suggestions.isCurrent && !suggestions.error;
  if (!hasNews && !isLooking) return null;

  const title = t('merging.stacks.title');
  const detail = hasNews
    ? t('merging.stacks.left', { count: stacks.length })
    : t('merging.line.looking');
  return (
    <View style={[styles.line, style]}>
      <Tappable
        testID="repeats-open"
        label={`${title} ${detail}`}
        onPress={() => navigation.navigate('SameOutfit')}
        style={styles.open}
      >
        <Icon glyph={Layers} small />
        <TightText>
          <Text variant="smallStrong">{title}</Text>
          <Text variant="small" tone="muted" numberOfLines={1} style={styles.detail}>
            {detail}
          </Text>
        </TightText>
      </Tappable>
      <IconButton
        testID="repeats-put-away"
        label={t('merging.line.putAway')}
        icon={X}
        tone="muted"
        onPress={() => putRepeatsAway(lookbook.looks)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', borderRadius: radii.tile, backgroundColor: colors.surface },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
  },
  detail: { flex: 1 },
});
