import { type Facet, YES } from '@lookbook/core/looks/facets';
import { withChoiceToggled } from '@lookbook/core/looks/filter';
import { memo } from 'react';
import { Chip } from '#/components/design-system/Chip';
import { choiceLabel } from '#/format/filters';
import { formatNumber } from '#/format/numbers';
import { changeFilter, type FilteredLooks, useIsChosen } from '#/state/lookbook/filters';

interface Choice {
  facet: Facet;
  choice: string;
  /** A custom tag's own spelling. */
  label?: string;
  /** For a chip that the page beneath the sheet has too. */
  testID?: string;
}

/** One choice, with how many of the Looks that the other groups leave have it. */
export function FilterChip({ shown, ...rest }: Choice & { shown: FilteredLooks }) {
  return (
    <CountedChip
      {...rest}
      ownerId={shown.ownerId}
      count={shown.counts().countWith(rest.facet, rest.choice)}
    />
  );
}

const CountedChip = memo(function CountedChip(props: Choice & { ownerId: string; count: number }) {
  const { ownerId, facet, choice, label = choiceLabel(facet, choice), count } = props;
  const selected = useIsChosen(ownerId, facet, choice);
  const isSwitch = facet !== 'custom' && choice === YES;
  return (
    <Chip
      testID={props.testID ?? `filter-chip-${isSwitch ? facet : choice}`}
      label={label}
      detail={formatNumber(count)}
      selected={selected}
      quiet={count === 0}
      onPress={() => changeFilter(ownerId, filter => withChoiceToggled(filter, facet, choice))}
    />
  );
});
