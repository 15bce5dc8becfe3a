import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import X from 'lucide-react-native/icons/x';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { IconButton } from '#/components/design-system/IconButton';
import { ListRow } from '#/components/design-system/ListRow';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useAppNavigation } from '#/navigation/types';
import type { Draft } from '#/state/drafts/draft';
import { isLookDraft, isOffered, type LookDraft } from '#/state/drafts/look-draft';
import { useDrafts, useDraftStore } from '#/state/drafts/useDrafts';
import { useLook, useOwner } from '#/state/lookbook/lookbook';
import { colors, radii, sizes, space } from '#/theme';
import { t } from '#/translations';
import { DiscardDialog } from './DiscardDialog';
import { DraftPicture } from './DraftPicture';
import { ImportProgress } from './ImportProgress';

const SCREENS = { new: 'LookForm', edit: 'LookForm', import: 'Import', board: 'Board' } as const;

type Offered = LookDraft | Draft<'board'>;

interface Props {
  ownerId?: string;
  /** Shows only the newest drafts. */
  most?: number;
  /** Lets a sheet close before the draft opens. */
  beforeOpening?: (open: () => void) => void;
  style?: StyleProp<ViewStyle>;
}

/** Offers to continue or discard each of a lookbook's drafts. Without any it shows nothing. */
export function DraftOffers({ ownerId: givenOwnerId, most, beforeOpening, style }: Props) {
  const navigation = useAppNavigation();
  const { ownerId } = useOwner(givenOwnerId);
  const offered = useDrafts()
    .drafts.filter(isOffered)
    .filter(draft => draft.ownerId === ownerId);
  if (offered.length === 0) return null;
  const underWay = offered.filter(isLookDraft).filter(draft => draft.value.saving);

  const resume = ({ id, kind }: Offered) => {
    const params = { ownerId: givenOwnerId, [kind === 'edit' ? 'lookId' : 'draftId']: id };
    const open = () => navigation.navigate(SCREENS[kind], params);
    return beforeOpening ? beforeOpening(open) : open();
  };
  return (
    <View style={[styles.offers, style]}>
      {underWay.map(draft => (
        <ImportProgress key={draft.id} draft={draft} style={styles.offer} />
      ))}
      {offered
        .filter(draft => draft.kind === 'board' || !draft.value.saving)
        .slice(0, most)
        .map(draft => (
          <Offer key={draft.id} draft={draft} onContinue={() => resume(draft)} />
        ))}
    </View>
  );
}

function Offer({ draft, onContinue }: { draft: Offered; onContinue: () => void }) {
  const store = useDraftStore();
  const discarding = useOverlay();
  const saved = useLook(draft.id, draft.ownerId)?.photo;
  const name =
    draft.kind === 'board'
      ? t('board.draft')
      : t(`capture.draft.${draft.value.isRemainder ? 'remainder' : draft.kind}`);
  const [first] = draft.photos;
  return (
    <View style={styles.offer}>
      <ListRow
        testID="draft-continue"
        title={name}
        subtitle={
          draft.kind === 'import'
            ? t('capture.draft.continuePhotos', { count: draft.photos.length })
            : t('capture.draft.continue')
        }
        icon={draft.kind === 'board' ? LayoutDashboard : undefined}
        leading={first && <DraftPicture photo={first} saved={saved} style={styles.photo} />}
        trailing={null}
        last
        onPress={onContinue}
        style={styles.row}
      />
      <IconButton
        testID="draft-discard"
        label={t('capture.draft.discardNamed', { name })}
        icon={X}
        tone="muted"
        onPress={discarding.open}
      />
      <DiscardDialog overlay={discarding} onDiscard={() => store.discard(draft)} />
    </View>
  );
}

const styles = StyleSheet.create({
  offers: { gap: space.sm },
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  row: { flex: 1, paddingVertical: space.sm, paddingLeft: space.sm },
  photo: { width: sizes.chip, borderRadius: radii.control },
});
