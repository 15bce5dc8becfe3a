import { looksStillOwed } from '@lookbook/core/stylists/service-steps';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { AddLookSheet } from '#/components/capture/lazy-add-look-sheet';
import { IconButton } from '#/components/design-system/IconButton';
import { ProgressBar } from '#/components/design-system/ProgressBar';
import { Text } from '#/components/design-system/Text';
import { useOverlay } from '#/components/design-system/useOverlay';
import { EndServiceButton } from '#/components/styling/EndServiceButton';
import { formatProgress, statusLabel } from '#/format/services';
import { type KnownClient, useWaitingWrites } from '#/state/styling/clients';
import { space } from '#/theme';
import { t } from '#/translations';
import { endingLabel } from './need-label';
import { StepButton } from './StepButton';

/** Where the service stands, and the step that the stylist can take next. */
export function ServiceBar({ client }: { client: KnownClient }) {
  const { clientId, displayName, service } = client;
  const { id: serviceId, status } = service;
  // Delivery ends the right to write, which would strand whatever is still on its way.
  const waiting = useWaitingWrites(clientId);
  const mayDeliver = looksStillOwed(service) === 0 && waiting === 0;
  const progress = formatProgress(service);
  const remark =
    waiting > 0 ? t('clients.service.sending', { count: waiting }) : endingLabel(service);

  return (
    <View testID="service-bar" style={styles.bar}>
      <View style={styles.standing}>
        <Text testID="service-status" variant="smallStrong">
          {statusLabel(status)}
        </Text>
        {status === 'in_progress' && (
          <ProgressBar
            label={progress}
            value={service.looksDelivered}
            max={service.looksPromised}
          />
        )}
        <Text testID="service-progress" variant="caption" tone="muted">
          {[progress, remark].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {status === 'accepted' && <StepButton serviceId={serviceId} step="start" compact />}
      {status === 'in_progress' && (
        <View style={styles.actions}>
          <StepButton
            serviceId={serviceId}
            step="deliver"
            variant={mayDeliver ? 'primary' : 'outline'}
            compact
            disabled={!mayDeliver}
          />
          <AddLookButton ownerId={clientId} variant={mayDeliver ? 'raised' : 'primary'} />
        </View>
      )}
      {status === 'delivered' && (
        <EndServiceButton
          serviceId={serviceId}
          ending="closeAsStylist"
          name={displayName}
          variant="outline"
          compact
        />
      )}
    </View>
  );
}

export function AddLookButton({
  ownerId,
  variant,
}: {
  ownerId: string;
  variant: 'primary' | 'raised';
}) {
  const adding = useOverlay();
  return (
    <>
      <IconButton
        testID="workspace-add-look"
        label={t('clients.service.addLook')}
        icon={Plus}
        variant={variant}
        onPress={adding.open}
      />
      <AddLookSheet {...adding.props} ownerId={ownerId} />
    </>
  );
}

/** With less room than this, as under large text, the buttons move to a line of their own. */
const STANDING_WIDTH = 88;

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  standing: { flexGrow: 1, flexBasis: STANDING_WIDTH, gap: space.xxs, paddingRight: space.xs },
});
