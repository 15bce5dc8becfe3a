import ImageOff from 'lucide-react-native/icons/image-off';
import { EmptyState } from '#/components/design-system/EmptyState';
import { Screen } from '#/components/design-system/Screen';
import { FirstSync } from '#/components/sync/FirstSync';
import { useAppNavigation } from '#/navigation/types';
import type { LookbookView } from '#/state/lookbook/lookbook';
import { t } from '#/translations';

interface Props {
  testID: string;
  lookbook: LookbookView;
  /** The Look is there, but not the photo that the screen is about. */
  onlyPhoto?: boolean;
}

/** In place of a screen whose Look has not arrived yet, or has gone. */
export function MissingLook({ testID, lookbook, onlyPhoto }: Props) {
  const navigation = useAppNavigation();
  const isLoading = lookbook.status === 'loading';
  return (
    <Screen testID={testID} title={t('lookDetail.title')} scroll={!isLoading}>
      {isLoading ? (
        <FirstSync shape="rows" />
      ) : (
        <EmptyState
          testID="look-gone"
          icon={ImageOff}
          title={t(onlyPhoto ? 'photos.crop.goneTitle' : 'lookDetail.gone.title')}
          message={t(onlyPhoto ? 'photos.crop.goneMessage' : 'lookDetail.gone.message')}
          action={{ testID: 'look-gone-back', label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
