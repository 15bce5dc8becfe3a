import Images from 'lucide-react-native/icons/images';
import { StyleSheet } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { ListRow } from '#/components/design-system/ListRow';
import { Tappable } from '#/components/design-system/Tappable';
import { formatNumber } from '#/format/numbers';
import type { LookView } from '#/state/lookbook/lookbook';
import { space } from '#/theme';
import { t } from '#/translations';

/** In the corner of the Look's photo, when it has others. */
export function PhotoCount({ look, onPress }: { look: LookView; onPress: () => void }) {
  const count = look.photos.length;
  return (
    <Tappable
      testID="look-photo-count"
      label={t('photos.count', { count })}
      onPress={onPress}
      style={styles.corner}
    >
      <Badge label={formatNumber(count)} icon={Images} variant="overPhoto" />
    </Tappable>
  );
}

export function PhotosRow({ look, onPress }: { look: LookView; onPress: () => void }) {
  return (
    <ListRow
      testID="look-photos-open"
      title={t('photos.count', { count: look.photos.length })}
      subtitle={t('photos.openHint')}
      icon={Images}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    padding: space.sm,
  },
});
