import type { Match, StylistCard } from '@lookbook/core/api/stylists';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '#/components/design-system/Badge';
import { Button } from '#/components/design-system/Button';
import { Card } from '#/components/design-system/Section';
import { useOverlay } from '#/components/design-system/useOverlay';
import { StylistIntro } from '#/components/styling/StylistIntro';
import { formatTerms } from '#/format/services';
import { space } from '#/theme';
import { t } from '#/translations';
import { RequestSheet } from './RequestSheet';

export function MatchList({ matches, canRequest }: { matches: Match[]; canRequest: boolean }) {
  const sheet = useOverlay();
  const [chosen, setChosen] = useState<{ stylist: StylistCard; opening: number }>();

  const choose = (stylist: StylistCard) => {
    setChosen({ stylist, opening: (chosen?.opening ?? 0) + 1 });
    sheet.open();
  };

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
      {chosen && <RequestSheet key={chosen.opening} sheet={sheet} chosen={chosen.stylist} />}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.md },
  card: { gap: space.lg },
});
