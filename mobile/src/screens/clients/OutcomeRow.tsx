import type { LookOutcome } from '@lookbook/core/stylists/outcomes';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { Thumbnail } from '../../components/Photo';
import { SyncBadge } from '../../components/SyncBadge';
import { formatDate } from '../../format/dates';
import { lookName } from '../../format/looks';
import { useAppNavigation } from '../../navigation/types';
import type { LookView } from '../../stores/lookbook';
import { sizes } from '../../theme';

export function OutcomeRow({ outcome }: { outcome: LookOutcome<LookView> }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { look, verdict, addedOn, daysToFirstWear } = outcome;

  const title = lookName(look);
  const wears =
    daysToFirstWear === null
      ? t('clients.mine.notWornYet')
      : t('clients.mine.firstWorn', {
          count: daysToFirstWear,
          wears: t('common.wears', { count: look.wearCount }),
        });
  const added = t('clients.mine.added', { date: formatDate(addedOn) });
  const standing = look.favourite ? 'loved' : verdict === 'adopted' ? 'worn' : verdict;
  const isSent = look.syncState === 'saved';
  const label =
    look.syncState === 'saved' ? t(`clients.mine.${standing}`) : t(`look.${look.syncState}`);

  return (
    <ListRow
      testID={`my-look-${look.id}`}
      title={title}
      subtitle={`${wears}\n${added}`}
      name={[title, wears, added, label].join('. ')}
      leading={<Thumbnail photo={look.photo} width={sizes.button} />}
      trailing={
        <View style={styles.standing}>
          {isSent ? (
            <Badge
              label={label}
              variant={VARIANTS[standing]}
              icon={look.favourite ? Heart : undefined}
            />
          ) : (
            <SyncBadge look={look} />
          )}
        </View>
      }
      onPress={() => navigation.navigate('LookDetail', { lookId: look.id, ownerId: look.ownerId })}
    />
  );
}

const VARIANTS = {
  loved: 'strong',
  worn: 'neutral',
  fresh: 'highlight',
  ignored: 'danger',
} as const;

const styles = StyleSheet.create({ standing: { justifyContent: 'center' } });
