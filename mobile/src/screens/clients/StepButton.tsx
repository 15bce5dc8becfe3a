import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/Button';
import { attempt, showToast } from '../../components/toast';
import { useServiceStep } from '../../stores/styling';

interface Props extends Pick<ButtonProps, 'variant' | 'compact' | 'disabled' | 'style'> {
  serviceId: string;
  step: 'accept' | 'start' | 'deliver';
}

/** Moves a service forward. */
export function StepButton({ serviceId, step, ...button }: Props) {
  const { t } = useTranslation();
  const action = useServiceStep(serviceId);
  const take = async () => {
    if (await attempt(action.mutateAsync(step))) showToast(t(`clients.service.done.${step}`));
  };
  return (
    <Button
      {...button}
      testID={`service-${step}`}
      label={t(`clients.service.${step}`)}
      busy={action.isPending}
      onPress={() => void take()}
    />
  );
}
