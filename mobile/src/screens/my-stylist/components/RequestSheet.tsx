import { faultIn } from '@lookbook/core/api/fields';
import { newServiceSchema } from '@lookbook/core/api/services';
import type { StylistCard } from '@lookbook/core/api/stylists';
import { useRef, useState } from 'react';
import { ApiError } from '#/api/errors';
import { Button } from '#/components/design-system/Button';
import { Field } from '#/components/design-system/Field';
import { ErrorNotice } from '#/components/design-system/Notice';
import { Sheet } from '#/components/design-system/Sheet';
import { Text } from '#/components/design-system/Text';
import type { OverlayControl } from '#/components/design-system/useOverlay';
import { formatTerms } from '#/format/services';
import { useAppNavigation } from '#/navigation/types';
import { useDraft } from '#/state/drafts/useDrafts';
import { showToast } from '#/state/session/toasts';
import { useMatches, useRequestService } from '#/state/styling/services';
import { t } from '#/translations';
import { SharingTerms } from './SharingTerms';

interface Props {
  sheet: OverlayControl;
  /** With the terms that were on show when it was chosen. */
  chosen: StylistCard;
}

export function RequestSheet({ sheet, chosen }: Props) {
  const navigation = useAppNavigation();
  const request = useRequestService();
  const { value: note = '', keep, discard } = useDraft('request');
  const fault = faultIn(newServiceSchema.shape.note, note);
  const isSending = useRef(false);

  // New terms show only together with the notice that says so.
  const [seen, setSeen] = useState(chosen);
  const latest = useMatches().data?.matches.find(each => each.stylist.userId === chosen.userId);
  const hasChanged = request.error instanceof ApiError && request.error.is('terms_changed');
  const stylist = (hasChanged && latest?.stylist) || seen;
  const { userId: stylistId, displayName: name, priceCents, currency, looksPromised } = stylist;

  function send() {
    if (isSending.current) return;
    isSending.current = true;
    setSeen(stylist);
    request.mutateAsync({ stylistId, note, priceCents, currency, looksPromised }).then(
      () => {
        discard();
        sheet.closeThen(() => {
          if (navigation.isFocused()) navigation.popTo('MyStylist');
          showToast(t('stylist.matches.sent', { name }));
        });
      },
      () => (isSending.current = false),
    );
  }

  return (
    <Sheet
      {...sheet.props}
      testID="request"
      title={t('stylist.matches.requestTitle', { name })}
      subtitle={formatTerms(stylist)}
      footer={
        <>
          <ErrorNotice testID="request-error" error={request.error} />
          <Button
            testID="request-send"
            label={t('stylist.matches.send')}
            busy={request.isPending || request.isSuccess}
            disabled={!!fault}
            onPress={send}
          />
        </>
      }
    >
      <Field
        testID="request-note"
        label={t('stylist.matches.note')}
        placeholder={t('stylist.matches.notePlaceholder')}
        multiline
        value={note}
        onChangeText={keep}
        error={fault}
      />
      <SharingTerms />
      <Text variant="small" tone="muted">
        {t('stylist.service.payment')}
      </Text>
    </Sheet>
  );
}
