import Trash from 'lucide-react-native/icons/trash-2';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useOverlay } from '../../components/useOverlay';
import type { ScreenProps } from '../../navigation/types';
import { useUser } from '../../stores/account';
import { space } from '../../theme';
import { SignOutDialog } from '../sync/SignOutDialog';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { ExportRow } from './ExportRow';
import { LocationRow } from './LocationRow';
import { NameDialog } from './NameDialog';
import { UnitsRow } from './UnitsRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const user = useUser();
  const renaming = useOverlay();
  const signingOut = useOverlay();
  const deleting = useOverlay();

  return (
    <Screen testID="settings" title={t('menu.Settings')}>
      <View style={styles.person}>
        <Avatar name={user.displayName} large />
        <Text centered>{user.email ?? user.displayName}</Text>
      </View>
      <View>
        <ListRow
          testID="settings-name"
          title={t('settings.name')}
          value={user.displayName}
          onPress={renaming.open}
        />
        <UnitsRow />
        {user.role === 'client' && <LocationRow />}
      </View>
      <View>
        {user.hasPassword && (
          <ListRow
            testID="settings-change-password"
            title={t('settings.password.change')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <ExportRow />
      </View>
      <View>
        <ListRow
          testID="settings-sign-out"
          title={t('settings.signOut')}
          trailing={<Icon glyph={LogOut} />}
          onPress={signingOut.open}
        />
        <ListRow
          testID="settings-delete-account"
          title={t('settings.delete.action')}
          trailing={<Icon glyph={Trash} tone="danger" />}
          danger
          last
          onPress={deleting.open}
        />
      </View>
      <NameDialog {...renaming.props} />
      <SignOutDialog {...signingOut.props} />
      <DeleteAccountDialog {...deleting.props} />
    </Screen>
  );
}

const styles = StyleSheet.create({ person: { alignItems: 'center', gap: space.md } });
