import { searchWears } from '@lookbook/core/wears/search';
import { useFocusEffect } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState, MidScreen } from '#/components/design-system/EmptyState';
import { HeaderWord } from '#/components/design-system/Header';
import { IconButton } from '#/components/design-system/IconButton';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { SearchField } from '#/components/design-system/SearchField';
import { useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { WearList } from '#/components/looks/wears/WearList';
import { useWearNote } from '#/components/looks/wears/WearNoteSheet';
import { SyncLine } from '#/components/sync/SyncLine';
import { type ScreenProps, useAppNavigation } from '#/navigation/types';
import { space } from '#/theme';
import { t } from '#/translations';
import { WornSummary } from './components/WornSummary';

export function WornScreen({ route }: ScreenProps<'Worn'>) {
  const navigation = useAppNavigation();
  const scope = useScope(route.params?.ownerId);
  const [editing, setEditing] = useState(false);
  useFocusEffect(useCallback(() => () => setEditing(false), []));
  const [query, setQuery] = useState<string>();
  const found = useMemo(() => searchWears(scope.looks, query ?? ''), [scope.looks, query]);
  const note = useWearNote();
  const canEdit = scope.isOwn && (editing || scope.looks.some(look => look.wearCount > 0));
  const chooseLook = {
    testID: 'worn-choose-look',
    label: t('history.worn.openLookbook'),
    onPress: () => navigation.popTo('Lookbook'),
  };
  return (
    <Screen
      testID="worn-screen"
      title={t(scope.isOwn ? 'menu.Worn' : 'history.worn.theirTitle')}
      underTitle={<SyncLine />}
      right={
        canEdit && (
          <HeaderWord
            testID="worn-edit"
            label={t(editing ? 'common.done' : 'common.edit')}
            onPress={() => setEditing(!editing)}
          />
        )
      }
      scroll={false}
    >
      <WhenReady scope={scope}>
        {query !== undefined && (
          <View style={[readableColumn, styles.search]}>
            <SearchField
              testID="worn-search"
              label={t('days.note.searchLabel')}
              autoFocus
              value={query}
              onChangeText={setQuery}
              trailing={
                <IconButton
                  testID="worn-search-close"
                  label={t('days.note.searchClose')}
                  icon={X}
                  tone="muted"
                  onPress={() => setQuery(undefined)}
                />
              }
            />
          </View>
        )}
        <WearList
          key={query}
          testID="worn-list"
          scope={scope}
          looks={found}
          removable={scope.isOwn}
          editing={editing}
          onNote={note.edit}
          header={
            query === undefined && scope.looks.length > 0 ? (
              <WornSummary scope={scope} onSearch={() => setQuery('')} />
            ) : (
              <View />
            )
          }
          empty={
            query ? (
              <EmptyState
                testID="worn-no-match"
                title={t('days.note.noMatch')}
                message={scope.isOwn ? t('days.note.noMatchHint') : undefined}
              />
            ) : (
              <MidScreen>
                <EmptyState
                  testID="worn-empty"
                  icon={History}
                  title={t('history.worn.emptyTitle')}
                  message={t('history.worn.emptyMessage', { context: scope.voice })}
                  action={scope.isOwn ? chooseLook : undefined}
                />
              </MidScreen>
            )
          }
        />
      </WhenReady>
      {note.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingVertical: space.xs } });
