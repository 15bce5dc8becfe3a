import type { CalendarDate } from '@lookbook/core/dates';
import { LIMITS } from '@lookbook/core/limits';
import type { LookKind } from '@lookbook/core/looks/tags';
import Images from 'lucide-react-native/icons/images';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Shirt from 'lucide-react-native/icons/shirt';
import SquareUserRound from 'lucide-react-native/icons/square-user-round';
import { View } from 'react-native';
import { ListRow } from '#/components/design-system/ListRow';
import { Sheet } from '#/components/design-system/Sheet';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { newId } from '#/device/system/ids';
import type { PhotoSource } from '#/device/types';
import { useAppNavigation } from '#/navigation/types';
import { type DraftPhoto, draftPhoto } from '#/state/drafts/draft';
import { startingFields } from '#/state/drafts/fields';
import { newLookDraft } from '#/state/drafts/look-draft';
import { useDraftStore } from '#/state/drafts/useDrafts';
import { useLookbook } from '#/state/lookbook/lookbook';
import { useUser } from '#/state/session/account';
import { today } from '#/state/session/today';
import { t } from '#/translations';
import { DraftOffers } from './DraftOffers';
import { PickNotice } from './PickNotice';
import { usePhotoPicking, usePickerSheet } from './usePhotoPicking';

const SOURCES = [
  { source: 'selfie', icon: SquareUserRound },
  { source: 'flatlay', icon: Shirt },
  { source: 'library', icon: Images },
] as const;

interface Props extends OverlayState {
  ownerId?: string;
  /** Chosen from the start, separated by commas. */
  tags?: string;
  /** The day on which a single photo's Look was worn. */
  wornOn?: CalendarDate;
}

/** Keep it mounted while closed: it waits for the picker, and comes back if that fails. */
export function AddLookSheet({ ownerId, tags, wornOn: givenDay, ...overlay }: Props) {
  const navigation = useAppNavigation();
  const store = useDraftStore();
  const userId = useUser().id;
  const lookbook = useLookbook(ownerId);
  // The front camera would show the stylist, not the client.
  const sources = SOURCES.filter(
    ({ source }) => source !== 'selfie' || lookbook.ownerId === userId,
  );
  const offersBoard = !givenDay && lookbook.looks.length + lookbook.pieces.size > 0;
  const { pick, pickFor, problem, dismissProblem } = usePhotoPicking();
  const sheet = usePickerSheet(overlay, problem, dismissProblem);

  function begin(photos: DraftPhoto[], kind?: LookKind) {
    const id = newId();
    const isImport = photos.length > 1;
    const about = { id, kind: isImport ? 'import' : 'new', ownerId: lookbook.ownerId } as const;
    const fields = startingFields(lookbook, userId, tags, kind);
    const wornOn = (!isImport && givenDay) || (kind === 'selfie' ? today() : null);
    store.add(newLookDraft({ ...about, userId }, { ...fields, wornOn }, photos, !!kind));
    return {
      open: () => navigation.navigate(isImport ? 'Import' : 'LookForm', { ownerId, draftId: id }),
      drop: () => store.discard(about),
    };
  }

  async function fromLibrary() {
    const photos = await pick('library', LIMITS.importPhotos);
    if (photos.length > 0) begin(photos.map(draftPhoto)).open();
  }

  // The draft comes first, so that there is something to return to if the app is ended meanwhile.
  async function fromCamera(kind: LookKind) {
    const photo = draftPhoto();
    const { open, drop } = begin([photo], kind);
    if (await pickFor(photo.id, kind)) open();
    else drop();
  }

  const choose = (source: PhotoSource) =>
    sheet.launch(() => (source === 'library' ? fromLibrary() : fromCamera(source)));

  return (
    <Sheet
      testID="add-look-sheet"
      title={t('capture.sheet.title')}
      subtitle={t('capture.sheet.subtitle')}
      {...sheet.props}
    >
      <PickNotice problem={problem} />
      <View>
        {sources.map(({ source, icon }) => (
          <ListRow
            key={source}
            testID={`add-look-${source}`}
            icon={icon}
            title={t(`capture.sheet.${source}`)}
            subtitle={t(`capture.sheet.${source}Tip`, { most: LIMITS.importPhotos })}
            last={source === 'library' && !offersBoard}
            onPress={() => choose(source)}
          />
        ))}
        {offersBoard && (
          <ListRow
            testID="add-look-board"
            icon={LayoutDashboard}
            title={t(lookbook.ownerId === userId ? 'board.title' : 'board.title_their')}
            subtitle={t('board.tip')}
            last
            onPress={() => sheet.closeThen(() => navigation.navigate('Board', { ownerId, tags }))}
          />
        )}
      </View>
      {overlay.visible && <DraftOffers ownerId={ownerId} beforeOpening={sheet.closeThen} />}
    </Sheet>
  );
}
