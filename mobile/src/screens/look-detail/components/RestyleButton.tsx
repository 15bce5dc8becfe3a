import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import { Button } from '#/components/design-system/Button';
import { useAppNavigation } from '#/navigation/types';
import { type LookView, useOwner } from '#/state/lookbook/lookbook';
import { useMayStyle } from '#/state/styling/clients';
import { t } from '#/translations';

/** Shows nothing to a stylist who may not add a Look just now. */
export function RestyleButton({ look: { id: lookId, ownerId } }: { look: LookView }) {
  const navigation = useAppNavigation();
  const { isOwn } = useOwner(ownerId);
  if (!useMayStyle(ownerId) && !isOwn) return null;
  return (
    <Button
      testID="look-restyle"
      label={t('board.restyle')}
      icon={LayoutDashboard}
      variant="outline"
      compact
      onPress={() => navigation.push('Board', { lookId, ...(!isOwn && { ownerId }) })}
    />
  );
}
