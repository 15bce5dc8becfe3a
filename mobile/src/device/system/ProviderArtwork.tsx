import { AppleButton } from '@invertase/react-native-apple-authentication';
import type { Provider } from '@lookbook/core/api/platform-sign-in';
import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { StyleSheet, View } from 'react-native';

interface Props {
  provider: Provider;
  cornerRadius: number;
}

/** Google draws its button at this height only. */
const HEIGHT = 48;

/** The provider's own button, as its brand rules ask. It is only a picture: put it in a control. */
export function ProviderArtwork({ provider, cornerRadius }: Props) {
  return (
    <View aria-hidden style={styles.picture}>
      {provider === 'apple' ? (
        <AppleButton
          buttonStyle={AppleButton.Style.BLACK}
          buttonType={AppleButton.Type.SIGN_IN}
          cornerRadius={cornerRadius}
          onPress={() => undefined}
          style={styles.button}
        />
      ) : (
        <GoogleSigninButton
          size={GoogleSigninButton.Size.Wide}
          color="light"
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  button: { width: '100%', height: HEIGHT },
});
