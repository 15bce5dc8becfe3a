import type { Match, StylistCard } from '@lookbook/core/api/stylists';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { Card } from '#/components/design-system/Section';
import { Sheet } from '#/components/design-system/Sheet';
import { Text } from '#/components/design-system/Text';
import { useOverlay } from '#/components/design-system/useOverlay';
import { StylistIntro } from '#/components/styling/StylistIntro';
import { describeError } from '#/format/errors';
import { formatTerms } from '#/format/services';
import { useAppNavigation } from '#/navigation/types';
import { showToast } from '#/state/session/toasts';
import { useRequestService } from '#/state/styling/services';
import { space } from '#/theme';
import { SharingTerms } from './SharingTerms';

export function MatchList({ matches, canRequest }: { matches: Match[]; canRequest: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const request = useRequestService();
  const sheet = useOverlay();
  const [chosen, setChosen] = useState<StylistCard>();

  const choose = (stylist: StylistCard) => {
    request.reset();
    setChosen(stylist);
    sheet.open();
  };

  const send = ({ userId, displayName: name }: StylistCard) =>
    request.mutate(userId, {
      onSuccess: () =>
        sheet.closeThen(() => {
          navigation.popTo('MyStylist');
          showToast(t('stylist.matches.sent', { name }));
        }),
    });

  return (
    <View style={styles.cards}>
      {matches.map(({ stylist, score, rank }) => (
        <Card key={stylist.userId} testID={`match-${stylist.userId}`} style={styles.card}>
          <StylistIntro
            stylist={stylist}
            subtitle={formatTerms(stylist)}
            badge={
              <Badge
                testID={`match-score-${stylist.userId}`}
                label={t('stylist.matches.score', { score })}
                variant={rank === 1 ? 'highlight' : 'overPhoto'}
              />
            }
          />
          <Button
            testID={`match-request-${stylist.userId}`}
            label={t('stylist.matches.request')}
            variant={rank === 1 ? 'primary' : 'outline'}
            compact
            disabled={!canRequest}
            onPress={() => choose(stylist)}
          />
        </Card>
      ))}
      {chosen && (
        <Sheet
          {...sheet.props}
          testID="request"
          title={t('stylist.matches.requestTitle', { name: chosen.displayName })}
          subtitle={formatTerms(chosen)}
          footer={
            <>
              <Notice
                testID="request-error"
                message={request.error && describeError(request.error)}
                danger
              />
              <Button
                testID="request-send"
                label={t('stylist.matches.send')}
                busy={request.isPending}
                onPress={() => send(chosen)}
              />
            </>
          }
        >
          <SharingTerms />
          <Text variant="small" tone="muted">
            {t('stylist.service.payment')}
          </Text>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  card: { gap: space.lg },
});
