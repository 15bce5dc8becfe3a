import Archive from 'lucide-react-native/icons/archive';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import { StyleSheet, View } from 'react-native';
import { PlanSheet, RestSheet } from '#/components/days/LookDaySheets';
import { Button } from '#/components/design-system/Button';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useAppNavigation } from '#/navigation/types';
import { setArchived } from '#/state/lookbook/look-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { useLookRights } from '#/state/lookbook/useLookRights';
import { space } from '#/theme';
import { t } from '#/translations';

interface Props {
  look: LookView;
  /** Moves on from a Look that is still among the skipped. */
  onPass: () => void;
}

/** What can be decided about a skipped Look. */
export function ReviewChoices({ look, onPass }: Props) {
  const navigation = useAppNavigation();
  const { discuss } = useLookRights(look);
  const [planning, resting] = [useOverlay(), useOverlay()];
  const choice = { variant: 'outline', compact: true, style: styles.choice } as const;
  return (
    <>
      <View style={styles.choices}>
        <Button
          {...choice}
          testID="review-plan"
          label={t('days.plan.action')}
          icon={CalendarPlus}
          onPress={planning.open}
        />
        <Button
          {...choice}
          testID="review-rest"
          label={t('days.rest.review')}
          icon={Moon}
          onPress={resting.open}
        />
        <Button
          {...choice}
          testID="review-let-go"
          label={t('insights.review.letGo')}
          icon={Archive}
          onPress={() => void setArchived([look], true)}
        />
        {discuss && (
          <Button
            {...choice}
            testID="review-ask"
            label={t('insights.review.ask')}
            icon={MessageCircle}
            onPress={() => navigation.navigate('Thread', { lookId: look.id })}
          />
        )}
      </View>
      <Button
        testID="review-next"
        label={t('insights.review.next')}
        variant="text"
        compact
        onPress={onPass}
      />
      <PlanSheet look={look} overlay={planning} />
      <RestSheet look={look} overlay={resting} />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { flexGrow: 1, flexBasis: '40%' },
});
