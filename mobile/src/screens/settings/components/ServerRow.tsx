import { useForm } from 'react-hook-form';
import { isNotFound } from '#/api/errors';
import { ServerAddressField } from '#/components/account/ServerAddressField';
import { submitWith } from '#/components/design-system/form-errors';
import { ListRow } from '#/components/design-system/ListRow';
import { useOverlay } from '#/components/design-system/useOverlay';
import { followServer, useAccount } from '#/state/session/account';
import { findServer } from '#/state/session/server-url';
import { t } from '#/translations';
import { FormDialog } from './FormDialog';

/** For a server that has moved, as one at home does when the router gives it another address. */
export function ServerRow() {
  const dialog = useOverlay();
  const address = useAccount(state => state.serverUrl);
  const form = useForm({ values: { address } });
  const refuse = (message: string) => form.setError('address', { message });

  const save = submitWith(form, async values => {
    const found = await findServer(values.address);
    if ('problem' in found) return refuse(found.problem);
    const isSame = await followServer(found.url).catch((error: unknown) => {
      if (!isNotFound(error)) throw error;
    });
    if (isSame) dialog.close();
    else refuse(t('settings.server.another', { address: found.url }));
  });

  return (
    <>
      <ListRow
        testID="settings-server"
        title={t('welcome.server.title')}
        value={address}
        onPress={dialog.open}
      />
      <FormDialog
        {...dialog.props}
        form={form}
        testID="server-dialog"
        title={t('settings.server.title')}
        message={t('settings.server.about')}
        confirmLabel={t('welcome.server.connect')}
        onConfirm={save}
      >
        <ServerAddressField
          testID="server-dialog-address"
          control={form.control}
          onSubmitEditing={save}
        />
      </FormDialog>
    </>
  );
}
