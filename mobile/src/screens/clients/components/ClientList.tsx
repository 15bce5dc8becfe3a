import type { ClientSummary } from '@lookbook/core/api/services';
import { nameHasWords, searchWords } from '@lookbook/core/looks/search';
import {
  CLIENT_GROUPS,
  type ClientGroup,
  clientGroup,
  neediestFirst,
} from '@lookbook/core/stylists/client-order';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '#/components/design-system/List';
import { readableColumn } from '#/components/design-system/Screen';
import { SearchField } from '#/components/design-system/SearchField';
import { Text } from '#/components/design-system/Text';
import { useAppNavigation } from '#/navigation/types';
import { useToday } from '#/state/session/today';
import { prepareLikelyWorkspaces, prepareWorkspace } from '#/state/styling/clients';
import { space } from '#/theme';
import { t } from '#/translations';
import { ClientRow } from './ClientRow';
import { WearFeed } from './WearFeed';

/** A shorter list is quicker to read than to search. */
const SEARCH_FROM = 8;

type Row = ClientGroup | ClientSummary;

const isHeading = (row: Row) => typeof row === 'string';
const keyOf = (row: Row) => (isHeading(row) ? row : row.clientId);
const typeOf = (row: Row) => (isHeading(row) ? 'heading' : 'client');

function toRows(clients: readonly ClientSummary[], search: string): Row[] {
  const words = searchWords(search);
  const found = clients
    .filter(client => nameHasWords(client.displayName, words))
    .sort(neediestFirst);
  return CLIENT_GROUPS.flatMap(group => {
    const members = found.filter(client => clientGroup(client) === group);
    return members.length > 0 ? [group, ...members] : [];
  });
}

interface Props {
  clients: readonly ClientSummary[];
  notice: ReactNode;
}

export function ClientList({ clients, notice }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [search, setSearch] = useState('');
  const rows = useMemo(() => toRows(clients, search), [clients, search]);
  const open = useCallback(
    (client: ClientSummary) => {
      void prepareWorkspace(client);
      const view = clientGroup(client) === 'followUp' ? 'mine' : undefined;
      navigation.navigate('Workspace', { ownerId: client.clientId, view });
    },
    [navigation],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: Row }) =>
      isHeading(row) ? (
        <Text role="heading" variant="smallStrong" tone="muted" style={styles.heading}>
          {t(`clients.list.${row}`)}
        </Text>
      ) : (
        <ClientRow client={row} today={today} onPress={open} />
      ),
    [today, open],
  );

  return (
    <List
      testID="client-list"
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      onLoad={() => void prepareLikelyWorkspaces(clients)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={readableColumn}
      ListHeaderComponent={
        <View style={styles.header}>
          {notice}
          {(clients.length >= SEARCH_FROM || search !== '') && (
            <SearchField
              testID="client-search"
              label={t('clients.list.search')}
              value={search}
              onChangeText={setSearch}
            />
          )}
          {search === '' && <WearFeed clients={clients} today={today} />}
        </View>
      }
      ListEmptyComponent={
        <Text tone="muted" centered style={styles.heading}>
          {t('clients.list.noMatch')}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.xs },
  heading: { paddingTop: space.lg },
});
