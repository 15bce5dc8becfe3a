import { type Period, PERIODS } from '@lookbook/core/insights/period';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { t } from '#/translations';

interface Props {
  testID: string;
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodControl(props: Props) {
  const options = PERIODS.map(value => ({ value, label: t(`insights.period.short.${value}`) }));
  return <SegmentedControl {...props} label={t('insights.period.label')} options={options} />;
}
