import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import History from 'lucide-react-native/icons/history';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '#/components/design-system/ListRow';
import { Notice } from '#/components/design-system/Notice';
import { PageScroll } from '#/components/design-system/PageScroll';
import { readableColumn } from '#/components/design-system/Screen';
import { Section } from '#/components/design-system/Section';
import { BelowTheFold } from '#/components/insights/BelowTheFold';
import { GapsCard } from '#/components/insights/GapsCard';
import { MostWornCard } from '#/components/insights/MostWornCard';
import { useScope } from '#/components/insights/scope';
import { QuizAnswerList } from '#/components/styling/QuizAnswerList';
import { useAppNavigation } from '#/navigation/types';
import type { LastVisit } from '#/screens/clients/hooks/useLastVisit';
import type { KnownClient } from '#/state/styling/clients';
import { space } from '#/theme';
import { t } from '#/translations';
import { LovedAndUnworn } from './LovedAndUnworn';
import { TopPieces, UnwornPieces } from './Pieces';
import { SaidAndWorn } from './SaidAndWorn';
import { SinceLastVisit } from './SinceLastVisit';

const LINKS = [
  { route: 'Worn', name: 'history', icon: History },
  { route: 'Calendar', name: 'calendar', icon: CalendarDays },
  { route: 'Insights', name: 'insights', icon: ChartNoAxesColumn },
] as const;

interface Props {
  ownerId: string;
  quizAnswers: KnownClient['quizAnswers'];
  lastVisit?: LastVisit;
}

/** What a client wears, loves and leaves unworn, at a glance. Every figure opens its Looks. */
export const Brief = memo(function Brief({ ownerId, quizAnswers, lastVisit }: Props) {
  const navigation = useAppNavigation();
  const scope = useScope(ownerId);

  if (scope.looks.length === 0) {
    return (
      <PageScroll testID="brief" contentContainerStyle={[readableColumn, styles.content]}>
        <Notice testID="brief-empty" message={t('clients.brief.empty')} />
        <Section title={t('clients.request.answers')}>
          <QuizAnswerList answers={quizAnswers} />
        </Section>
      </PageScroll>
    );
  }

  return (
    <PageScroll testID="brief" contentContainerStyle={[readableColumn, styles.content]}>
      {lastVisit && <SinceLastVisit scope={scope} lastVisit={lastVisit} />}
      <View style={styles.figures}>
        <MostWornCard scope={scope} />
        <LovedAndUnworn scope={scope} />
      </View>
      <SaidAndWorn scope={scope} answers={quizAnswers} />
      <BelowTheFold>
        <TopPieces scope={scope} />
        <GapsCard scope={scope} />
        <UnwornPieces scope={scope} />
        <View>
          {LINKS.map(({ route, name, icon }) => (
            <ListRow
              key={route}
              testID={`workspace-${name}`}
              icon={icon}
              title={t(`clients.brief.${name}`)}
              last={route === 'Insights'}
              onPress={() => navigation.navigate(route, { ownerId })}
            />
          ))}
        </View>
      </BelowTheFold>
    </PageScroll>
  );
});

const styles = StyleSheet.create({
  content: { gap: space.md, paddingBottom: space.lg },
  figures: { gap: space.xs },
});
