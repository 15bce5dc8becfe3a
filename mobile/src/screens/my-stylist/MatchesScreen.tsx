import { isActive } from '@lookbook/core/stylists/service-steps';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { Button } from '#/components/design-system/Button';
import { EmptyState } from '#/components/design-system/EmptyState';
import { Notice } from '#/components/design-system/Notice';
import { OnlineData } from '#/components/design-system/OnlineData';
import { Screen } from '#/components/design-system/Screen';
import { Text } from '#/components/design-system/Text';
import type { ScreenProps } from '#/navigation/types';
import { useMatches, useServices } from '#/state/styling/services';
import { t } from '#/translations';
import { Invitation } from './components/Invitation';
import { MatchList } from './components/MatchList';

export function MatchesScreen({ navigation }: ScreenProps<'Matches'>) {
  const query = useMatches();
  const hasService = useServices().data?.some(service => isActive(service.status)) ?? false;

  const retake = (
    <Button
      testID="matches-retake"
      label={t('stylist.quiz.retake')}
      variant="text"
      onPress={() => navigation.navigate('Quiz')}
    />
  );

  const nobody = (
    <EmptyState
      testID="matches-empty"
      icon={UserRoundSearch}
      title={t('stylist.matches.none')}
      message={t('stylist.matches.noneMessage')}
      action={{
        testID: 'matches-refresh',
        label: t('stylist.matches.checkAgain'),
        busy: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    >
      {retake}
    </EmptyState>
  );

  return (
    <Screen testID="matches" title={t('stylist.matches.title')}>
      <OnlineData query={query}>
        {({ matches, answers }) => {
          if (!answers) return <Invitation />;
          if (matches.length === 0) return nobody;
          return (
            <>
              <Text tone="muted">{t('stylist.matches.intro')}</Text>
              {hasService && <Notice testID="matches-busy" message={t('stylist.matches.busy')} />}
              <MatchList matches={matches} canRequest={!hasService} />
              {retake}
            </>
          );
        }}
      </OnlineData>
    </Screen>
  );
}
