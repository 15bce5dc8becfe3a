import type { StyleProp, ViewStyle } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import type { LookView } from '#/state/lookbook/lookbook';
import { t } from '#/translations';

interface Props {
  look: Pick<LookView, 'id' | 'syncState'>;
  style?: StyleProp<ViewStyle>;
}

/** Marks a Look with changes that the server does not have yet. */
export function SyncBadge({ look: { id, syncState }, style }: Props) {
  if (syncState === 'saved') return null;
  return (
    <Badge
      testID={`look-${syncState}-${id}`}
      label={t(`look.${syncState}`)}
      variant={syncState === 'parked' ? 'danger' : 'neutral'}
      style={style}
    />
  );
}
