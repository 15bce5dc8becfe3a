import { wornElsewhere } from '@lookbook/core/insights/worn-elsewhere';
import { Text } from '#/components/design-system/Text';
import { formatAgo } from '#/format/dates';
import { type LookView, useLookbook } from '#/state/lookbook/lookbook';
import { useToday } from '#/state/session/today';
import { t } from '#/translations';

/** Says so when a Look that seems rested has had one of its garments worn in another. */
export function WornElsewhere({ look, centered }: { look: LookView; centered?: boolean }) {
  const { looks, pieces } = useLookbook(look.ownerId);
  const today = useToday();
  const worn = wornElsewhere(look, looks, pieces, today);
  if (!worn) return null;
  return (
    <Text testID="look-worn-elsewhere" variant="small" tone="muted" centered={centered}>
      {t('insights.wornElsewhere', {
        name: worn.name,
        when: formatAgo(worn.wornOn, today).toLowerCase(),
      })}
    </Text>
  );
}
