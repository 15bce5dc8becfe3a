import { LOOK_KINDS, type LookKind } from '@lookbook/core/looks/tags';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { kindLabel } from '#/format/looks';
import { t } from '#/translations';

interface Props {
  testID: string;
  value: LookKind;
  onChange: (kind: LookKind) => void;
}

export function KindControl(props: Props) {
  const options = LOOK_KINDS.map(value => ({ value, label: kindLabel(value) }));
  return <SegmentedControl {...props} label={t('capture.photo.kind')} options={options} />;
}
