import { costPerWear, withWears, type WornPiece } from '@lookbook/core/insights/pieces';
import { formatPrice } from '@lookbook/core/money';
import { wardrobePiece } from '@lookbook/core/pieces/wardrobe';
import { foldName } from '@lookbook/core/text';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { EmptyState } from '#/components/design-system/EmptyState';
import { Screen } from '#/components/design-system/Screen';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { SharedOffset } from '#/components/design-system/useDrawnRows';
import { useOverlay } from '#/components/design-system/useOverlay';
import { type Scope, useScope } from '#/components/insights/scope';
import { Stat, StatRow } from '#/components/insights/Stat';
import { WhenReady } from '#/components/insights/WhenReady';
import { WearList } from '#/components/looks/wears/WearList';
import { formatAgo } from '#/format/dates';
import { oneOf, type ScreenProps } from '#/navigation/types';
import type { LookView } from '#/state/lookbook/lookbook';
import { deletePiece } from '#/state/pieces/piece-actions';
import { space } from '#/theme';
import { t } from '#/translations';
import { LooksBelow, PageTop } from './components/LooksBelow';
import { AddToLooksSheet } from './components/piece/AddToLooksSheet';
import { PictureSheet } from './components/piece/PictureSheet';
import { CategorySheet, PieceHeading } from './components/piece/PieceHeading';
import { PriceSheet } from './components/piece/PriceSheet';
import { RenameSheet } from './components/piece/RenameSheet';

const PIECE_TABS = ['looks', 'wears'] as const;
type PieceTab = (typeof PIECE_TABS)[number];

export function PieceScreen({ route: { params }, navigation }: ScreenProps<'Piece'>) {
  const scope = useScope(params?.ownerId, 'all');
  const name = String(params?.name ?? '');
  // The Looks and the address change a moment apart, so during a rename either name will do.
  const [nextName, setNextName] = useState('');
  const piece = useMemo(() => {
    const called = (wanted: string) => wardrobePiece(scope.looks, scope.pieces, foldName(wanted));
    const owned = called(name) ?? called(nextName);
    return owned && withWears(owned);
  }, [scope.looks, scope.pieces, name, nextName]);

  return (
    <Screen testID="piece-screen" title={t('insights.piece.title')} scroll={false}>
      <WhenReady scope={scope}>
        {piece ? (
          <PiecePage
            {...{ scope, piece }}
            tab={oneOf(PIECE_TABS, params?.tab, 'looks')}
            onTab={tab => navigation.setParams({ tab })}
            onDelete={() => {
              if (navigation.canGoBack()) navigation.goBack();
              void deletePiece(piece.name);
            }}
            onRenaming={setNextName}
            onRenamed={renamed => navigation.setParams({ name: renamed })}
          />
        ) : (
          <EmptyState
            testID="piece-missing"
            title={t('insights.piece.missingTitle')}
            message={t('insights.piece.missingMessage')}
          />
        )}
      </WhenReady>
    </Screen>
  );
}

interface PageProps {
  scope: Scope;
  piece: WornPiece<LookView>;
  tab: PieceTab;
  onTab: (tab: PieceTab) => void;
  onDelete: () => void;
  onRenaming: (name: string) => void;
  onRenamed: (name: string) => void;
}

function PiecePage({ scope, piece, tab, onTab, onDelete, ...rename }: PageProps) {
  const [pricing, renaming, adding] = [useOverlay(), useOverlay(), useOverlay()];
  const [picturing, filing] = [useOverlay(), useOverlay()];
  const offset = useRef(0);
  const isInLooks = piece.looks.length > 0;

  const top = (
    <>
      <PieceHeading {...{ scope, piece }} onPicture={picturing.open} onCategory={filing.open} />
      <StatRow>
        <Stat
          testID="piece-wears"
          value={t('common.wears', { count: piece.wearCount })}
          label={
            piece.lastWornAt
              ? t('look.lastWorn', { when: formatAgo(piece.lastWornAt, scope.today) })
              : t('look.neverWorn')
          }
          onPress={() => onTab('wears')}
        />
        {scope.isOwn && <CostStat {...{ scope, piece }} onPress={pricing.open} />}
      </StatRow>
      {scope.isOwn && (
        <View style={styles.actions}>
          <Button
            testID="piece-rename"
            label={t('insights.rename.open')}
            variant="outline"
            compact
            onPress={renaming.open}
            style={styles.action}
          />
          <Button
            testID="piece-add-to-looks"
            label={t('insights.addToLooks.open')}
            variant="outline"
            compact
            onPress={adding.open}
            style={styles.action}
          />
        </View>
      )}
      {isInLooks && (
        <SegmentedControl
          testID="piece-tab"
          label={t('insights.group.label')}
          options={[
            { value: 'looks', label: t('common.looks', { count: piece.looks.length }) },
            { value: 'wears', label: t('insights.piece.history') },
          ]}
          value={tab}
          onChange={onTab}
        />
      )}
      {!isInLooks && scope.isOwn && (
        <Button
          testID="piece-delete"
          label={t('pieces.delete')}
          variant="dangerText"
          onPress={onDelete}
        />
      )}
    </>
  );

  return (
    <>
      <SharedOffset value={offset}>
        {tab === 'looks' || !isInLooks ? (
          <LooksBelow testID="piece-looks" scope={scope} looks={piece.looks}>
            {top}
          </LooksBelow>
        ) : (
          <WearList
            testID="piece-history"
            scope={scope}
            looks={piece.looks}
            header={<PageTop>{top}</PageTop>}
            empty={<EmptyState testID="piece-never-worn" title={t('look.neverWorn')} />}
          />
        )}
      </SharedOffset>
      {scope.isOwn && (
        <>
          <PictureSheet {...{ scope, piece }} overlay={picturing} />
          <CategorySheet {...{ scope, piece }} overlay={filing} />
          <PriceSheet {...{ scope, piece }} overlay={pricing} />
          <RenameSheet {...{ scope, piece }} {...rename} overlay={renaming} />
          <AddToLooksSheet {...{ scope, piece }} overlay={adding} />
        </>
      )}
    </>
  );
}

function CostStat(props: Pick<PageProps, 'scope' | 'piece'> & { onPress: () => void }) {
  const { scope, piece, onPress } = props;
  const { priceCents, currency } = scope.prices.get(piece.key) ?? {};
  const stat = { testID: 'piece-price', onPress };
  if (priceCents == null || !currency) {
    return <Stat {...stat} value={t('insights.price.add')} label={t('insights.price.why')} />;
  }
  const price = formatPrice(priceCents, currency);
  const cost = costPerWear(priceCents, piece.wearCount);
  return cost === null ? (
    <Stat {...stat} value={price} label={t('insights.price.unworn')} />
  ) : (
    <Stat
      {...stat}
      value={formatPrice(cost, currency)}
      label={t('insights.price.perWear', { price })}
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
