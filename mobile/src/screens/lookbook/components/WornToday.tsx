import { isWornOn } from '@lookbook/core/wears/worn-look';
import Check from 'lucide-react-native/icons/check';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Tappable } from '#/components/design-system/Tappable';
import { Thumbnail } from '#/components/looks/Photo';
import { lookName } from '#/format/looks';
import { useAppNavigation } from '#/navigation/types';
import type { LookView } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';
import { colors, radii, sizes, space } from '#/theme';
import { t } from '#/translations';

/** Today's Look, beside the footer, where its arrival moves nothing. `looks` are in the usual order. */
export const WornToday = memo(function WornToday({ looks }: { looks: readonly LookView[] }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const look = useMemo(() => {
    for (let at = looks.length - 1; (looks[at]?.lastWornAt ?? '') >= today; at--) {
      if (isWornOn(looks[at]!, today)) return looks[at];
    }
  }, [looks, today]);
  if (!look) return null;

  return (
    <Tappable
      testID={`today-${look.id}`}
      label={t('lookbook.wornToday', { name: lookName(look) })}
      onPress={() => navigation.navigate('LookDetail', { lookId: look.id })}
      style={styles.look}
    >
      <Thumbnail photo={look.photo} width={sizes.target - space.sm} />
      <View style={styles.tick}>
        <Icon glyph={Check} tone="inverse" tiny />
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  look: { alignItems: 'center' },
  tick: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    padding: space.xxs,
    borderWidth: space.xxs,
    borderColor: colors.page,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
});
