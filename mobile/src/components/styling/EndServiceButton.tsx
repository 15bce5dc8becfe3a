import { DAYS_READABLE_AFTER_CLOSE } from '@lookbook/core/stylists/service-steps';
import { Button, type ButtonProps } from '#/components/design-system/Button';
import { Dialog } from '#/components/design-system/Dialog';
import { useOverlay } from '#/components/design-system/useOverlay';
import { attempt } from '#/state/session/toasts';
import { useServiceStep } from '#/state/styling/services';
import { t } from '#/translations';

const STEP_OF = {
  withdraw: 'decline',
  decline: 'decline',
  closeAsClient: 'close',
  closeAsStylist: 'close',
} as const;

interface Props extends Pick<ButtonProps, 'variant' | 'compact' | 'style'> {
  serviceId: string;
  ending: keyof typeof STEP_OF;
  /** The other side's name. */
  name: string;
  onEnded?: () => void;
}

/** A step that cannot be taken back, so it asks first. */
export function EndServiceButton({ serviceId, ending, name, onEnded, ...button }: Props) {
  const dialog = useOverlay();
  const action = useServiceStep(serviceId);
  const step = STEP_OF[ending];

  // The step takes this button off the screen, so its dialog has to be gone by then.
  const confirm = () =>
    dialog.closeThen(() => void attempt(action.mutateAsync(step).then(onEnded)));

  return (
    <>
      <Button
        {...button}
        testID={`service-${step}`}
        label={t(`stylist.ending.${ending}.action`)}
        busy={action.isPending}
        onPress={dialog.open}
      />
      <Dialog
        {...dialog.props}
        testID="end-service"
        title={t(`stylist.ending.${ending}.title`)}
        message={t(`stylist.ending.${ending}.message`, { name, days: DAYS_READABLE_AFTER_CLOSE })}
        confirmLabel={t(`stylist.ending.${ending}.confirm`)}
        danger
        onConfirm={confirm}
      />
    </>
  );
}
