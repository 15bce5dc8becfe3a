import { Button, type ButtonProps } from '#/components/design-system/Button';
import { Dialog } from '#/components/design-system/Dialog';
import { useOverlay } from '#/components/design-system/useOverlay';
import { attempt, showToast } from '#/state/session/toasts';
import { useServiceStep } from '#/state/styling/services';
import { t } from '#/translations';

interface Props extends Pick<ButtonProps, 'variant' | 'compact' | 'disabled' | 'style'> {
  serviceId: string;
  step: 'accept' | 'start' | 'deliver';
}

/** Moves a service forward. Delivery ends the right to write, so that step asks first. */
export function StepButton({ serviceId, step, ...button }: Props) {
  const action = useServiceStep(serviceId);
  const dialog = useOverlay();
  const asksFirst = step === 'deliver';
  const take = async () => {
    if (await attempt(action.mutateAsync(step))) showToast(t(`clients.service.done.${step}`));
  };
  return (
    <>
      <Button
        {...button}
        testID={`service-${step}`}
        label={t(`clients.service.${step}`)}
        busy={action.isPending}
        onPress={asksFirst ? dialog.open : () => void take()}
      />
      {asksFirst && (
        <Dialog
          {...dialog.props}
          testID="deliver"
          title={t('clients.service.delivery.title')}
          message={t('clients.service.delivery.message')}
          confirmLabel={t('clients.service.delivery.confirm')}
          onConfirm={() => dialog.closeThen(() => void take())}
        />
      )}
    </>
  );
}
