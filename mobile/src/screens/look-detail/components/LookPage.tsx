import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { prefersReducedMotion } from '#/components/design-system/animation';
import { Button } from '#/components/design-system/Button';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { IconButton } from '#/components/design-system/IconButton';
import { Notice } from '#/components/design-system/Notice';
import { Screen } from '#/components/design-system/Screen';
import { Section } from '#/components/design-system/Section';
import { useAppNavigation } from '#/navigation/types';
import type { Neighbours } from '#/screens/look-detail/hooks/useNeighbours';
import { toggleFavourite } from '#/state/lookbook/look-actions';
import type { LookView } from '#/state/lookbook/lookbook';
import { useLookRights } from '#/state/lookbook/useLookRights';
import { useToday } from '#/state/session/today';
import { sizes, space } from '#/theme';
import { t } from '#/translations';
import { LookDays } from './LookDays';
import { LastWorn, LookFacts } from './LookFacts';
import { MoreActions } from './MoreActions';
import { FinishNotes, Notes, useTypedNotes } from './Notes';
import { PhotoCount, PhotosRow } from './PhotoLinks';
import { PhotoPager } from './PhotoPager';
import { RestyleButton } from './RestyleButton';
import { WearDates } from './WearDates';
import { WearPanel } from './WearPanel';

interface Props {
  look: LookView;
  /** The day whose photo is shown in place of the cover. */
  day?: string;
  neighbours: Neighbours;
  notesOpen: boolean;
  /** Changes the Look on show, and whether its notes are open. */
  show: (lookId: string, focus?: 'notes') => void;
}

export function LookPage({ look, day, neighbours, notesOpen, show }: Props) {
  const navigation = useAppNavigation();
  const today = useToday();
  const rights = useLookRights(look);
  const owner = rights.own ? {} : { ownerId: look.ownerId };

  const hasUnsavedNotes = useTypedNotes(look).value !== undefined;
  const writing = rights.edit && (notesOpen || hasUnsavedNotes);
  const openNotes = () => show(look.id, 'notes');
  // A toast's offer can be taken up after this screen has been left.
  const addNote = () =>
    navigation.isFocused()
      ? openNotes()
      : navigation.navigate('LookDetail', { lookId: look.id, focus: 'notes' });
  // Notes left unsaved open by themselves, and stay open until they are done.
  useEffect(() => {
    if (writing && !notesOpen) show(look.id, 'notes');
  }, [writing, notesOpen, show, look.id]);
  const scroll = useRef<ScrollView>(null);
  const [notesTop, setNotesTop] = useState(0);
  useEffect(() => {
    if (writing) scroll.current?.scrollTo({ y: notesTop, animated: !prefersReducedMotion() });
  }, [writing, notesTop]);

  const edit = () => navigation.navigate('LookForm', { lookId: look.id, ...owner });
  const shown = look.photos.find(photo => photo.takenOn === day);
  const openPhotos = () =>
    navigation.navigate('LookPhotos', { lookId: look.id, photoId: shown?.id, ...owner });
  const discuss = () => navigation.navigate('Thread', { lookId: look.id, ...owner });
  const footer = () => {
    if (writing) return <FinishNotes look={look} onDone={() => show(look.id)} />;
    if (rights.own) {
      return <WearPanel key={look.id} look={look} today={today} onAddNote={addNote} />;
    }
    if (!rights.discuss) return null;
    return (
      <Button
        testID="look-discuss"
        label={t('lookDetail.discussWithClient')}
        icon={MessageCircle}
        onPress={discuss}
      />
    );
  };

  const { index, count } = neighbours;
  return (
    <Screen
      testID="look-detail"
      title={
        count > 1 ? t('lookDetail.position', { position: index + 1, count }) : t('lookDetail.title')
      }
      endWidth={rights.own ? 2 * sizes.target + space.sm : undefined}
      right={
        <>
          {rights.edit && !writing && (
            <IconButton
              testID="look-edit"
              label={t('common.edit')}
              icon={SquarePen}
              variant="raised"
              onPress={edit}
            />
          )}
          {rights.own && (
            <IconButton
              testID="look-favourite"
              label={t('look.favourite')}
              role="checkbox"
              aria-checked={look.favourite}
              icon={Heart}
              variant="raised"
              tone={look.favourite ? 'danger' : 'default'}
              filled={look.favourite}
              onPress={() => toggleFavourite(look)}
            />
          )}
        </>
      }
      scrollRef={scroll}
      footer={footer()}
    >
      {look.syncState === 'parked' && (
        <Notice testID="look-parked" message={t('lookDetail.parked.message')} danger>
          <Button
            testID="look-parked-review"
            label={t('lookDetail.parked.action')}
            variant="outline"
            compact
            onPress={() => navigation.navigate('SyncStatus')}
          />
        </Notice>
      )}
      <View style={styles.top}>
        <View>
          <PhotoPager
            look={look}
            photo={shown?.photo ?? look.photo}
            {...neighbours}
            onShow={({ id }) => show(id)}
          />
          {look.photos.length > 1 && <PhotoCount look={look} onPress={openPhotos} />}
        </View>
        <LastWorn look={look} today={today} />
      </View>
      <Notes
        look={look}
        editing={writing}
        onEdit={rights.edit ? openNotes : undefined}
        onLayout={event => setNotesTop(event.nativeEvent.layout.y)}
      />
      {rights.own && (
        <View style={styles.days}>
          <LookDays key={look.id} look={look} today={today} />
        </View>
      )}
      {rights.own && rights.discuss && (
        <Button
          testID="look-discuss"
          label={t('lookDetail.discuss')}
          icon={MessageCircle}
          variant="outline"
          compact
          onPress={discuss}
        />
      )}
      <LookFacts look={look} />
      {look.pieces.length > 0 && (
        <Section title={t('lookDetail.pieces')}>
          <ChipGroup>
            {look.pieces.map(name => (
              <Chip
                key={name}
                testID={`look-piece-${name}`}
                label={name}
                onPress={() => navigation.push('Piece', { name, ...owner })}
              />
            ))}
          </ChipGroup>
        </Section>
      )}
      <RestyleButton look={look} />
      <WearDates look={look} today={today} canRemove={rights.own} />
      {rights.delete && (
        <MoreActions look={look} isOwn={rights.own}>
          <PhotosRow look={look} onPress={openPhotos} />
        </MoreActions>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  days: { marginVertical: -space.lg },
  top: { gap: space.md, marginBottom: -space.sm },
});
