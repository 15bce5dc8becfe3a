import type { StylistCard } from '@lookbook/core/api/stylists';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '#/components/design-system/Avatar';
import { Badge } from '#/components/design-system/Badge';
import { Text } from '#/components/design-system/Text';
import { Photo } from '#/components/looks/Photo';
import { space } from '#/theme';
import { ReportOrBlock } from './ReportOrBlock';

export function StylistAvatar({ stylist, large }: { stylist: StylistCard; large?: boolean }) {
  const { userId: ownerId, photoKey: imageKey } = stylist;
  return (
    <Avatar name={stylist.displayName} large={large}>
      {imageKey && <Photo photo={{ ownerId, imageKey }} style={StyleSheet.absoluteFill} />}
    </Avatar>
  );
}

interface Props {
  stylist: StylistCard;
  subtitle: string;
  badge: ReactNode;
}

/** Who a stylist is: photo, name, bio and specialties. */
export function StylistIntro({ stylist, subtitle, badge }: Props) {
  return (
    <View style={styles.intro}>
      <View style={styles.heading}>
        <StylistAvatar stylist={stylist} />
        <View style={styles.names}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {stylist.displayName}
          </Text>
          <View style={styles.terms}>
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
            {badge}
          </View>
        </View>
        <ReportOrBlock userId={stylist.userId} name={stylist.displayName} />
      </View>
      {!!stylist.bio && <Text variant="small">{stylist.bio}</Text>}
      {stylist.specialties.length > 0 && (
        <View style={styles.specialties}>
          {stylist.specialties.map(specialty => (
            <Badge key={specialty} label={specialty} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  names: { flex: 1 },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
  specialties: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
