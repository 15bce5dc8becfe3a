import { StyleSheet, View } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { Button } from '#/components/design-system/Button';
import { Screen } from '#/components/design-system/Screen';
import { Card, Section } from '#/components/design-system/Section';
import { Text } from '#/components/design-system/Text';
import { EndServiceButton } from '#/components/styling/EndServiceButton';
import { QuizAnswerList } from '#/components/styling/QuizAnswerList';
import { formatTerms, statusLabel } from '#/format/services';
import { useAppNavigation } from '#/navigation/types';
import { showToast } from '#/state/session/toasts';
import type { KnownClient } from '#/state/styling/clients';
import { space } from '#/theme';
import { t } from '#/translations';
import { needLabel } from './need-label';
import { StepButton } from './StepButton';

/** A client who has only asked so far: their name, note and quiz answers. */
export function RequestView({ client }: { client: KnownClient }) {
  const navigation = useAppNavigation();
  const { clientId: ownerId, displayName: name, service, earlierService } = client;
  const answer = { serviceId: service.id, style: styles.answer };
  const leave = () => {
    if (navigation.isFocused()) navigation.popTo('Clients');
    showToast(t('clients.service.done.decline'));
  };
  return (
    <Screen
      testID="workspace-request"
      title={name}
      subtitle={statusLabel(service.status)}
      footer={
        <View style={styles.answers}>
          <EndServiceButton
            {...answer}
            ending="decline"
            name={name}
            variant="outline"
            onEnded={leave}
          />
          <StepButton {...answer} step="accept" />
        </View>
      }
    >
      <Card>
        <Badge label={needLabel(client)} variant="highlight" />
        <Text variant="title">{formatTerms(service)}</Text>
        <Text variant="small" tone="muted">
          {t(earlierService ? 'clients.request.returning' : 'clients.request.locked', { name })}
        </Text>
        {earlierService && (
          <Button
            testID="request-open-workspace"
            label={t('clients.request.openWorkspace')}
            variant="outline"
            compact
            onPress={() => navigation.push('Workspace', { ownerId, view: 'brief' })}
          />
        )}
      </Card>
      {!!service.note && (
        <Section testID="request-note" title={t('clients.request.note')}>
          <Text selectable>{service.note}</Text>
        </Section>
      )}
      <Section title={t('clients.request.answers')}>
        <QuizAnswerList answers={client.quizAnswers} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', gap: space.sm },
  answer: { flex: 1 },
});
