import { ListRow } from '#/components/design-system/ListRow';
import { lookName } from '#/format/looks';
import { useAppNavigation } from '#/navigation/types';
import type { LookView, PhotoRef } from '#/state/lookbook/lookbook';
import { t } from '#/translations';
import { LookThumbnail } from './LookThumbnail';

interface Props {
  lookId: string;
  ownerId: string;
  look: LookView | undefined;
  /** Null once the Look is removed. */
  photo: PhotoRef | null | undefined;
}

export function PinnedLook({ lookId, ownerId, look, photo }: Props) {
  const navigation = useAppNavigation();
  if (photo === undefined) return null;
  const leading = <LookThumbnail photo={photo} />;
  if (photo === null) {
    return (
      <ListRow testID="thread-look-removed" title={t('threads.lookRemoved')} leading={leading} />
    );
  }
  return (
    <ListRow
      testID="thread-look"
      title={look ? lookName(look) : t('threads.openLook')}
      subtitle={look && t('threads.openLook')}
      leading={leading}
      // Going back to the Look that this thread was opened from keeps the stack from growing.
      onPress={() => navigation.navigate('LookDetail', { lookId, ownerId }, { pop: true })}
    />
  );
}
