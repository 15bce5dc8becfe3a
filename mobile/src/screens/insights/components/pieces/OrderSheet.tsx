import type { Period } from '@lookbook/core/insights/period';
import type { PieceOrder } from '@lookbook/core/insights/pieces';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { Section } from '#/components/design-system/Section';
import { Sheet } from '#/components/design-system/Sheet';
import type { OverlayControl } from '#/components/design-system/useOverlay';
import { PeriodControl } from '#/screens/insights/components/PeriodControl';
import { t } from '#/translations';

interface Props {
  overlay: OverlayControl;
  orders: readonly PieceOrder[];
  order: PieceOrder;
  period: Period;
  onChange: (choice: { order?: PieceOrder; period?: Period }) => void;
}

export function OrderSheet({ overlay, orders, order, period, onChange }: Props) {
  return (
    <Sheet {...overlay.props} testID="pieces-order-sheet" title={t('pieces.order.title')}>
      <ChipGroup>
        {orders.map(name => (
          <Chip
            key={name}
            testID={`pieces-order-${name}`}
            label={t(`insights.pieces.order.${name}`)}
            role="radio"
            selected={name === order}
            onPress={() => {
              onChange({ order: name });
              overlay.close();
            }}
          />
        ))}
      </ChipGroup>
      <Section title={t('pieces.order.period')}>
        <PeriodControl
          testID="pieces-period"
          value={period}
          onChange={chosen => onChange({ period: chosen })}
        />
      </Section>
    </Sheet>
  );
}
