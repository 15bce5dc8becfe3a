import { DAYS_READABLE_AFTER_CLOSE } from '@lookbook/core/stylists/service-steps';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { Icon } from '#/components/design-system/Icon';
import { Section } from '#/components/design-system/Section';
import { Text } from '#/components/design-system/Text';
import { space } from '#/theme';
import { t } from '#/translations';

const TERMS = [
  ['request', UserRound],
  ['accepted', Eye],
  ['never', EyeOff],
] as const;

export function SharingTerms() {
  return (
    <Section testID="sharing-terms" title={t('stylist.sharing.title')}>
      {TERMS.map(([term, glyph]) => (
        <View key={term} style={styles.term}>
          <Icon glyph={glyph} tone="muted" />
          <View style={styles.texts}>
            <Text variant="smallStrong">{t(`stylist.sharing.${term}`)}</Text>
            <Text variant="small" tone="muted">
              {t(`stylist.sharing.${term}Detail`, { days: DAYS_READABLE_AFTER_CLOSE })}
            </Text>
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: space.md, paddingTop: space.xs },
  texts: { flex: 1 },
});
