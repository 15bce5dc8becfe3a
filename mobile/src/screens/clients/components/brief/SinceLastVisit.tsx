import { changesSince } from '@lookbook/core/stylists/visits';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '#/components/design-system/ListRow';
import { Section } from '#/components/design-system/Section';
import { Sheet } from '#/components/design-system/Sheet';
import { Text } from '#/components/design-system/Text';
import { useOverlay } from '#/components/design-system/useOverlay';
import type { Scope } from '#/components/insights/scope';
import { LookStrip } from '#/components/looks/LookStrip';
import { Thumbnail } from '#/components/looks/Photo';
import { dateOf, formatAgo } from '#/format/dates';
import type { LastVisit } from '#/screens/clients/hooks/useLastVisit';
import { colors, radii, sizes, space } from '#/theme';
import { t } from '#/translations';

const KINDS = ['worn', 'added', 'loved'] as const;
const PLACES = 5;
const ROW_STARTS = [0, 1, 2, 3].map(row => row * PLACES);

/** What the client has done since the stylist last looked. It keeps up while the screen is open. */
export function SinceLastVisit({ scope, lastVisit }: { scope: Scope; lastVisit: LastVisit }) {
  const sheet = useOverlay();
  const { seen, isFirst } = lastVisit;
  const changes = useMemo(() => changesSince(seen, scope.looks), [seen, scope.looks]);
  const when = formatAgo(dateOf(seen.at), scope.today);

  const groups = KINDS.filter(kind => changes[kind].length > 0).map(kind => ({
    kind,
    looks: changes[kind],
    summary: t(`clients.visit.${kind}`, {
      count: kind === 'worn' ? changes.wearCount : changes[kind].length,
    }),
  }));
  const newest = groups[0]?.looks[0];
  if (!newest) {
    return isFirst ? null : (
      <Text testID="brief-nothing-new" variant="caption" tone="muted" centered>
        {t('clients.visit.nothing', { when })}
      </Text>
    );
  }

  const since = isFirst ? t('clients.visit.justNow') : t('clients.visit.since', { when });
  return (
    <View aria-live="polite">
      <ListRow
        testID="brief-changes"
        title={groups.map(group => group.summary).join(', ')}
        subtitle={since}
        leading={<Thumbnail photo={newest.photo} width={sizes.chip} />}
        last
        onPress={sheet.open}
        style={styles.row}
      />
      <Sheet {...sheet.props} testID="changes-sheet" title={since}>
        {groups.map(({ kind, looks, summary }) => (
          <Section key={kind} title={summary}>
            {ROW_STARTS.filter(start => start < looks.length).map(start => (
              <LookStrip
                key={start}
                testIDPrefix={`changes-${kind}`}
                items={looks.slice(start, start + PLACES).map(look => ({ look }))}
                places={PLACES}
                onPress={look => sheet.closeThen(() => scope.openLook(look))}
              />
            ))}
          </Section>
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
});
