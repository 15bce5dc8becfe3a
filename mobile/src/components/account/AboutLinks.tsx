import { Linking, StyleSheet, View } from 'react-native';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { useAccount } from '#/state/session/account';
import { attempt } from '#/state/session/toasts';
import { space } from '#/theme';
import { t } from '#/translations';

const PAGES = ['privacy', 'terms', 'support'] as const;

/** The server shows each of these pages itself, or sends the visitor on to its operator's. */
export function AboutLinks({ testID }: { testID: string }) {
  const serverUrl = useAccount(state => state.serverUrl);
  if (!serverUrl) return null;
  return (
    <View style={styles.links}>
      {PAGES.map(page => (
        <Tappable
          key={page}
          testID={`${testID}-${page}`}
          role="link"
          label={t(`welcome.links.${page}`)}
          style={styles.link}
          onPress={() => void attempt(Linking.openURL(`${serverUrl}/${page}`))}
        >
          <Text variant="small" tone="muted" centered>
            {t(`welcome.links.${page}`)}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { justifyContent: 'center', paddingHorizontal: space.md },
});
