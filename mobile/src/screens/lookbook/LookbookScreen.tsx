import { filterLooks, type LookFilter } from '@lookbook/core/looks/filter';
import { openOn } from '@lookbook/core/plans/planned';
import { useFocusEffect } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { AddLookSheet } from '#/components/capture/lazy-add-look-sheet';
import { EmptyState } from '#/components/design-system/EmptyState';
import { HeaderWord } from '#/components/design-system/Header';
import { IconButton } from '#/components/design-system/IconButton';
import { AFTER_FIRST_PHOTOS, lazyComponent } from '#/components/design-system/lazy-component';
import { Screen } from '#/components/design-system/Screen';
import { TightText } from '#/components/design-system/text-scale';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useSelection } from '#/components/design-system/useSelection';
import { LookBrowser } from '#/components/looks/browser/LookBrowser';
import { SyncLine } from '#/components/sync/SyncLine';
import type { ScreenProps } from '#/navigation/types';
import { useScheduledReminders } from '#/state/days/reminder';
import { holdInPlace, releaseHeld, useFilter } from '#/state/lookbook/filters';
import { logWear } from '#/state/lookbook/look-actions';
import { type LookView, useLookbookAfterPaint } from '#/state/lookbook/lookbook';
import { useIsArriving } from '#/state/lookbook/sync-status';
import { today, useToday } from '#/state/session/today';
import { sizes, space } from '#/theme';
import { t } from '#/translations';
import { TodaysPlan } from './components/TodaysPlan';
import { WornToday } from './components/WornToday';
import { useHiddenNews } from './hooks/useHiddenNews';

const DraftOffers = lazyComponent(
  async () => (await import('#/components/capture/DraftOffers')).DraftOffers,
  AFTER_FIRST_PHOTOS,
);
const Questions = lazyComponent(
  async () => (await import('./components/Questions')).Questions,
  AFTER_FIRST_PHOTOS,
);
const SelectionBar = lazyComponent(
  async () => (await import('./components/SelectionBar')).SelectionBar,
);

export function LookbookScreen({ navigation }: ScreenProps<'Lookbook'>) {
  const lookbook = useLookbookAfterPaint();
  const { ownerId } = lookbook;
  const { ids: selectedIds, select, toggle, stop } = useSelection();
  const selectionFilter = useFilter(ownerId, selectedIds !== undefined);
  const isArriving = useIsArriving(lookbook.status);
  const adding = useOverlay();
  const [planned] = openOn(lookbook, useToday());
  useHiddenNews(lookbook);
  useScheduledReminders(lookbook.looks);

  useFocusEffect(
    useCallback(() => {
      releaseHeld(ownerId);
      return stop;
    }, [ownerId, stop]),
  );

  const wear = useCallback(
    (look: LookView) => {
      holdInPlace(look);
      void logWear(look, today(), () =>
        navigation.navigate('LookDetail', { lookId: look.id, focus: 'notes' }),
      );
    },
    [navigation],
  );

  const selectingFrame = (ids: ReadonlySet<string>, filter: LookFilter) => {
    // Only what the grid shows is acted on, so a filter cannot hide a Look that then gets deleted.
    const shown = filterLooks(lookbook.looks, filter);
    const chosen = shown.filter(look => ids.has(look.id));
    const allChosen = chosen.length > 0 && chosen.length === shown.length;
    return {
      title: t('lookbook.select.title', { count: chosen.length }),
      left: (
        <IconButton
          testID="selection-stop"
          label={t('lookbook.select.stop')}
          icon={X}
          variant="raised"
          onPress={stop}
        />
      ),
      right: (
        <HeaderWord
          testID="selection-all"
          label={t(allChosen ? 'lookbook.select.none' : 'lookbook.select.all')}
          onPress={() => select(allChosen ? [] : shown)}
        />
      ),
      footer: <SelectionBar looks={chosen} onDone={stop} />,
    };
  };

  const canSelect = lookbook.status === 'ready' && lookbook.looks.length > 0;
  const browsingFrame = () => ({
    title: t('menu.Lookbook'),
    underTitle: <SyncLine />,
    right: canSelect && (
      <HeaderWord
        testID="selection-start"
        label={t('lookbook.select.start')}
        onPress={() => select([])}
      />
    ),
    floatingLeft: <WornToday looks={lookbook.looks} />,
    floating: (
      <IconButton
        testID="lookbook-add"
        label={t('lookbook.add')}
        icon={Plus}
        variant="primary"
        onPress={adding.open}
      />
    ),
  });

  return (
    <Screen
      testID="lookbook"
      scroll={false}
      endWidth={sizes.button}
      {...(selectedIds && selectionFilter
        ? selectingFrame(selectedIds, selectionFilter)
        : browsingFrame())}
    >
      <LookBrowser
        ownerId={ownerId}
        selectedIds={selectedIds}
        onPress={selectedIds && toggle}
        onLongPress={toggle}
        onWear={wear}
        lead={planned && <TodaysPlan key={planned.plan.id} {...planned} onWear={wear} />}
        empty={
          <EmptyState
            testID="lookbook-empty"
            icon={Camera}
            title={t('lookbook.empty.title')}
            message={t('lookbook.empty.message')}
            action={{
              testID: 'lookbook-add-first',
              label: t('lookbook.empty.action'),
              onPress: adding.open,
            }}
          />
        }
      />
      {/* They load late, so they lie where their arrival moves no tile. */}
      {!isArriving && (
        <TightText>
          {!selectedIds && <DraftOffers most={1} style={styles.drafts} />}
          <Questions
            lookbook={lookbook}
            hidden={!!(selectedIds ?? planned)}
            style={styles.drafts}
          />
        </TightText>
      )}
      <AddLookSheet {...adding.props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  drafts: { marginHorizontal: space.md, marginTop: space.sm },
});
