import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { AboutLinks } from '#/components/account/AboutLinks';
import { SignOutDialog } from '#/components/account/SignOutDialog';
import { Avatar } from '#/components/design-system/Avatar';
import { Icon } from '#/components/design-system/Icon';
import { ListRow } from '#/components/design-system/ListRow';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import { PinnedText } from '#/components/design-system/text-scale';
import { useOverlay } from '#/components/design-system/useOverlay';
import { canChangeServer } from '#/device/system/server-address';
import type { ScreenProps } from '#/navigation/types';
import { useUser } from '#/state/session/account';
import { space } from '#/theme';
import { t } from '#/translations';
import { BlockedRow } from './components/BlockedRow';
import { DeleteAccountDialog } from './components/DeleteAccountDialog';
import { EmailDialog } from './components/EmailDialog';
import { ExportRow } from './components/ExportRow';
import { LocationRow } from './components/LocationRow';
import { NameDialog } from './components/NameDialog';
import { ReminderRows } from './components/ReminderRows';
import { ServerRow } from './components/ServerRow';
import { UnitsRow } from './components/UnitsRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const user = useUser();
  const renaming = useOverlay();
  const readdressing = useOverlay();
  const signingOut = useOverlay();
  const deleting = useOverlay();

  return (
    <Screen testID="settings" title={t('menu.Settings')}>
      <View style={styles.person}>
        <Avatar name={user.displayName} large />
        <PinnedText>
          <Text centered>{user.email ?? user.displayName}</Text>
        </PinnedText>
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
        {user.role === 'client' && <ReminderRows />}
      </View>
      <View>
        {user.hasPassword && (
          <ListRow
            testID="settings-change-email"
            title={t('settings.changeEmail')}
            onPress={readdressing.open}
          />
        )}
        {user.hasPassword && (
          <ListRow
            testID="settings-change-password"
            title={t('settings.password.change')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <BlockedRow />
        {canChangeServer && <ServerRow />}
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
      <AboutLinks testID="settings" />
      <NameDialog {...renaming.props} />
      <EmailDialog {...readdressing.props} />
      <SignOutDialog {...signingOut.props} />
      <DeleteAccountDialog {...deleting.props} />
    </Screen>
  );
}

const styles = StyleSheet.create({ person: { alignItems: 'center', gap: space.md } });
