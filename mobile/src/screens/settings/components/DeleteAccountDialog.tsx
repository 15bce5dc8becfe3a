import type { Confirmation } from '@lookbook/core/api/platform-sign-in';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { confirmIdentity } from '#/api/account';
import { ApiError } from '#/api/errors';
import { Button } from '#/components/design-system/Button';
import { submitWith } from '#/components/design-system/form-errors';
import { PasswordField } from '#/components/design-system/FormField';
import { Text } from '#/components/design-system/Text';
import type { OverlayState } from '#/components/design-system/useOverlay';
import type { SignInOffer } from '#/device/system/sign-in-providers';
import { useSignInOffers } from '#/state/session/about';
import { deleteOwnAccount, useUser } from '#/state/session/account';
import { t } from '#/translations';
import { FormDialog } from './FormDialog';

/** The server says when the sign-in is too old to go by, and only then is the user asked again. */
export function DeleteAccountDialog(overlay: OverlayState) {
  const { role, hasPassword } = useUser();
  const offers = useSignInOffers();
  const [mustConfirm, setMustConfirm] = useState(false);
  const form = useForm({ defaultValues: { password: '' } });
  const needsProvider = mustConfirm && !hasPassword;

  async function erase(confirmation?: Confirmation) {
    if (confirmation) await confirmIdentity(confirmation);
    await deleteOwnAccount().catch((error: unknown) => {
      if (!(error instanceof ApiError && error.is('confirmation_needed'))) throw error;
      setMustConfirm(true);
    });
  }

  const submit = submitWith(form, ({ password }) => erase(mustConfirm ? { password } : undefined));
  const submitThrough = (offer: SignInOffer) =>
    submitWith(form, async () => {
      const identity = await offer.identify();
      if (identity) await erase({ proof: identity.proof });
    });

  return (
    <FormDialog
      {...overlay}
      form={form}
      testID="delete-account"
      title={t('settings.delete.title')}
      message={t(`settings.delete.${role}`)}
      confirmLabel={t('settings.delete.action')}
      danger
      confirmDisabled={needsProvider}
      onConfirm={submit}
    >
      {mustConfirm && hasPassword && (
        <PasswordField
          testID="delete-account-password"
          control={form.control}
          name="password"
          label={t('settings.delete.password')}
          autoComplete="current-password"
          autoFocus
          enterKeyHint="done"
          onSubmitEditing={submit}
        />
      )}
      {needsProvider && <Text variant="smallStrong">{t('settings.delete.provider')}</Text>}
      {needsProvider &&
        offers.map(offer => (
          <Button
            key={offer.provider}
            testID={`delete-account-${offer.provider}`}
            label={t(`platformSignIn.${offer.provider}`)}
            variant="outline"
            compact
            onPress={submitThrough(offer)}
          />
        ))}
    </FormDialog>
  );
}
