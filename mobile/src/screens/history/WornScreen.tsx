import { useFocusEffect } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#/components/design-system/EmptyState';
import { HeaderWord } from '#/components/design-system/Header';
import { Screen } from '#/components/design-system/Screen';
import { useScope } from '#/components/insights/scope';
import { WhenReady } from '#/components/insights/WhenReady';
import { WearList } from '#/components/looks/wears/WearList';
import { SyncLine } from '#/components/sync/SyncLine';
import { type ScreenProps, useAppNavigation } from '#/navigation/types';
import { WornSummary } from './components/WornSummary';

export function WornScreen({ route }: ScreenProps<'Worn'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scope = useScope(route.params?.ownerId);
  const [editing, setEditing] = useState(false);
  useFocusEffect(useCallback(() => () => setEditing(false), []));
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
        <WearList
          testID="worn-list"
          scope={scope}
          looks={scope.looks}
          removable={scope.isOwn}
          editing={editing}
          header={<WornSummary scope={scope} />}
          empty={
            <EmptyState
              testID="worn-empty"
              icon={History}
              title={t('history.worn.emptyTitle')}
              message={t('history.worn.emptyMessage', { context: scope.voice })}
              action={scope.isOwn ? chooseLook : undefined}
            />
          }
        />
      </WhenReady>
    </Screen>
  );
}
