import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space } from '#/theme';
import { t } from '#/translations';

/** Sits in the corner of a control that leads to unread messages. */
export const UnreadDot = () => <View testID="unread-threads" style={styles.dot} />;

/** That control's accessible name. */
export const nameWithUnread = (name: string, unread: boolean) =>
  unread ? `${name}, ${t('threads.unreadMessages')}` : name;

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    width: space.md,
    height: space.md,
    borderRadius: radii.full,
    borderWidth: 2 * sizes.border,
    borderColor: colors.page,
    backgroundColor: colors.danger,
  },
});
