import { isWornOn } from '@lookbook/core/wears/worn-look';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { Thumbnail } from '#/components/looks/Photo';
import { lookName } from '#/format/looks';
import { useAppNavigation } from '#/navigation/types';
import { useLookbookAfterPaint, useOwner } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';
import { sizes, space } from '#/theme';

/** It keeps its height when empty, so that logging a wear never moves the grid. */
export const TodayStrip = memo(function TodayStrip({ ownerId }: { ownerId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isOwn } = useOwner(ownerId);
  const { looks, status } = useLookbookAfterPaint(ownerId);
  const today = useToday();
  const worn = useMemo(() => {
    // The most recently worn come last.
    let first = looks.length;
    while ((looks[first - 1]?.lastWornAt ?? '') >= today) first--;
    return looks.slice(first).filter(look => isWornOn(look, today));
  }, [looks, today]);

  return (
    <View testID="today-strip" style={styles.strip}>
      <View style={worn.length === 0 && styles.texts}>
        <Text variant="smallStrong" numberOfLines={1}>
          {t('when.today')}
        </Text>
        {worn.length === 0 && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {t(status === 'ready' ? 'lookbook.today.nothing' : 'common.loading')}
          </Text>
        )}
      </View>
      {worn.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          {worn.map(look => (
            <Tappable
              key={look.id}
              testID={`today-${look.id}`}
              label={t('lookbook.today.open', { name: lookName(look) })}
              onPress={() =>
                navigation.navigate('LookDetail', { lookId: look.id, ...(!isOwn && { ownerId }) })
              }
              style={styles.look}
            >
              <Thumbnail photo={look.photo} width={sizes.tileButton} />
            </Tappable>
          ))}
        </ScrollView>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  texts: { flex: 1 },
  look: { alignItems: 'center', justifyContent: 'center' },
});
