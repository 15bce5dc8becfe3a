import { memo } from 'react';
import { PinnedText } from '#/components/design-system/text-scale';
import type { FilteredLooks } from '#/state/lookbook/filters';
import { ChipRows } from './ChipRows';
import { SheetFilters } from './SheetFilters';
import { Toolbar } from './Toolbar';
import { useTilesFirst } from './useTilesFirst';

interface Props {
  shown: FilteredLooks;
  isOwn: boolean;
  onOpenSheet: () => void;
}

/** A tapped chip and typed text change at once. The rest waits until the grid has been painted. */
export function FilterBar({ shown, ...rest }: Props) {
  return <Bar {...rest} shown={useTilesFirst(shown)} />;
}

const Bar = memo(function Bar({ shown, isOwn, onOpenSheet }: Props) {
  return (
    <PinnedText>
      <ChipRows shown={shown} withWeatherShortcut={isOwn} />
      <Toolbar shown={shown} onOpenSheet={onOpenSheet} />
      <SheetFilters shown={shown} />
    </PinnedText>
  );
});
