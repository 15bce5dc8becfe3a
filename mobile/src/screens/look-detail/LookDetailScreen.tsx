import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#/components/design-system/EmptyState';
import { Screen } from '#/components/design-system/Screen';
import { FirstSync } from '#/components/sync/FirstSync';
import type { ScreenProps } from '#/navigation/types';
import { useLookbook } from '#/state/lookbook/lookbook';
import { LookPage } from './components/LookPage';
import { useNeighbours } from './hooks/useNeighbours';

export function LookDetailScreen({ route, navigation }: ScreenProps<'LookDetail'>) {
  const { t } = useTranslation();
  const { lookId, ownerId, from, focus } = route.params;
  const lookbook = useLookbook(ownerId);
  const look = lookbook.lookById.get(lookId);
  const neighbours = useNeighbours(lookbook, lookId, from === 'grid');

  if (look) {
    return (
      <LookPage
        look={look}
        neighbours={neighbours}
        notesOpen={focus === 'notes'}
        show={(id, part) => navigation.setParams({ lookId: id, focus: part })}
      />
    );
  }
  return (
    <Screen
      testID="look-detail"
      title={t('lookDetail.title')}
      scroll={lookbook.status !== 'loading'}
    >
      {lookbook.status === 'loading' ? (
        <FirstSync shape="rows" />
      ) : (
        <EmptyState
          testID="look-gone"
          icon={ImageOff}
          title={t('lookDetail.gone.title')}
          message={t('lookDetail.gone.message')}
          action={{ testID: 'look-gone-back', label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
