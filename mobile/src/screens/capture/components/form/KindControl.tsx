import { LOOK_KINDS, type LookKind } from '@lookbook/core/looks/tags';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { kindLabel } from '#/format/looks';

interface Props {
  testID: string;
  value: LookKind;
  onChange: (kind: LookKind) => void;
}

export function KindControl(props: Props) {
  const { t } = useTranslation();
  const options = LOOK_KINDS.map(value => ({ value, label: kindLabel(value) }));
  return <SegmentedControl {...props} label={t('capture.photo.kind')} options={options} />;
}
