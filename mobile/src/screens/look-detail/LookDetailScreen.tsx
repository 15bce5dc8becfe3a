import type { ScreenProps } from '#/navigation/types';
import { useLookbook } from '#/state/lookbook/lookbook';
import { useFollowedLook } from '#/state/merging/survivor';
import { LookPage } from './components/LookPage';
import { MissingLook } from './components/MissingLook';
import { useNeighbours } from './hooks/useNeighbours';

export function LookDetailScreen({ route, navigation }: ScreenProps<'LookDetail'>) {
  const { lookId, ownerId, from, focus, day } = route.params;
  const lookbook = useLookbook(ownerId);
  const look = useFollowedLook(lookbook, lookId);
  const neighbours = useNeighbours(lookbook, look?.id ?? lookId, from === 'grid');

  if (look) {
    return (
      <LookPage
        look={look}
        day={day}
        neighbours={neighbours}
        notesOpen={focus === 'notes'}
        show={(id, part) =>
          navigation.setParams({ lookId: id, focus: part, day: id === look.id ? day : undefined })
        }
      />
    );
  }
  return <MissingLook testID="look-detail" lookbook={lookbook} />;
}
