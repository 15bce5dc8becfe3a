import type { ClientSummary } from '@lookbook/core/api/services';
import type { CalendarDate } from '@lookbook/core/dates';
import { compareText } from '@lookbook/core/text';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet, View } from 'react-native';
import { Carousel } from '#/components/design-system/Carousel';
import { Icon } from '#/components/design-system/Icon';
import { Section } from '#/components/design-system/Section';
import { Tappable } from '#/components/design-system/Tappable';
import { Text } from '#/components/design-system/Text';
import { TightText } from '#/components/design-system/text-scale';
import { Thumbnail } from '#/components/looks/Photo';
import { formatAgo } from '#/format/dates';
import { useAppNavigation } from '#/navigation/types';
import { serviceAllows } from '#/state/styling/clients';
import { colors, radii, space } from '#/theme';
import { t } from '#/translations';

const SHOWN = 8;
const CARD_WIDTH = 104;

interface Props {
  clients: readonly ClientSummary[];
  today: CalendarDate;
}

/** Who wore or loved which of the stylist's Looks. A tap opens that Look's thread. */
export function WearFeed({ clients, today }: Props) {
  const navigation = useAppNavigation();
  const feed = clients
    .flatMap(client => client.news.map(item => ({ ...item, client })))
    .sort((a, b) => compareText(b.on, a.on))
    .slice(0, SHOWN);
  if (feed.length === 0) return null;

  function renderItem({ client, lookId, imageKey, loved, wornOn, on }: (typeof feed)[number]) {
    const { clientId: ownerId, displayName, service } = client;
    const mayWrite = serviceAllows(service, 'discuss');
    const worn = wornOn === on && t('clients.news.worn', { when: formatAgo(on, today) });
    const facts = [worn, loved && t('clients.news.loved')].filter(Boolean);
    const action = t(mayWrite ? 'clients.news.write' : 'clients.news.open');
    return (
      <Tappable
        key={lookId}
        testID={`news-${lookId}`}
        label={[displayName, ...facts, action].join('. ')}
        onPress={() => navigation.navigate(mayWrite ? 'Thread' : 'LookDetail', { lookId, ownerId })}
        style={styles.card}
      >
        <View style={styles.photo}>
          <Thumbnail photo={{ ownerId, imageKey }} width={CARD_WIDTH} />
          {mayWrite && (
            <View style={styles.write}>
              <Icon glyph={MessageCircle} small />
            </View>
          )}
        </View>
        <TightText>
          <View style={styles.line}>
            <Text variant="smallStrong" numberOfLines={1} style={styles.name}>
              {displayName}
            </Text>
            {loved && <Icon glyph={Heart} tone="muted" small />}
          </View>
          <Text variant="caption" tone="muted">
            {facts[0]}
          </Text>
        </TightText>
      </Tappable>
    );
  }

  return (
    <Section testID="wear-feed" title={t('clients.news.title')}>
      <Carousel>{feed.map(renderItem)}</Carousel>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH },
  photo: { marginBottom: space.xs },
  write: {
    position: 'absolute',
    right: space.xs,
    bottom: space.xs,
    padding: space.xs,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
