import type { Planned } from '@lookbook/core/plans/planned';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { IconButton } from '#/components/design-system/IconButton';
import { Thumbnail } from '#/components/looks/Photo';
import { piecesOrTags } from '#/format/looks';
import { useAppNavigation } from '#/navigation/types';
import { removePlan } from '#/state/days/plan-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { sizes, space } from '#/theme';
import { t } from '#/translations';
import { Prompt } from './Prompt';

interface Props extends Planned<LookView> {
  onWear: (look: LookView) => void;
}

export function TodaysPlan({ plan, look, onWear }: Props) {
  const navigation = useAppNavigation();
  return (
    <Prompt
      testID="plan-today"
      title={t('days.plan.today')}
      detail={piecesOrTags(look)}
      leading={<Thumbnail photo={look.photo} width={sizes.target} />}
      onPress={() => navigation.navigate('LookDetail', { lookId: look.id })}
      style={styles.plan}
    >
      <Button
        testID="plan-today-wear"
        label={t('look.wearToday')}
        compact
        onPress={() => onWear(look)}
      />
      <IconButton
        testID="plan-today-remove"
        label={t('days.plan.removeToday')}
        icon={X}
        tone="muted"
        onPress={() => void removePlan(plan)}
      />
    </Prompt>
  );
}

const styles = StyleSheet.create({ plan: { marginHorizontal: space.xxs, marginBottom: space.xs } });
