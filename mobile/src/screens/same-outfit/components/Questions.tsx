import { useRef, useState } from 'react';
import { toggled } from '#/components/design-system/useSelection';
import { useMerging } from '#/components/looks/merge/useMerging';
import { mergeLooks } from '#/state/merging/merges';
import { differentPairs, type StackView, type Verdict } from '#/state/merging/stacks';
import { markAnswered } from '#/state/merging/suggestions';
import { StackPage } from './StackPage';

/** A few screenfuls. It also bounds what is drawn, however many stacks wait. */
const STACKS_A_PAGE = 10;

interface Props {
  stacks: readonly StackView[];
  onFinish: () => void;
}

/** Holds the user's ticks, and turns each answer into merges and pairs to keep apart. */
export function Questions({ stacks, onFinish }: Props) {
  const { prepare, sheet } = useMerging();
  /** The Looks whose tick the user has changed. */
  const [changedIds, setChangedIds] = useState<ReadonlySet<string>>(new Set());
  const [pageNumber, setPageNumber] = useState(0);
  const isSaving = useRef(false);
  const turnPage = () => setPageNumber(number => number + 1);

  function answer(verdicts: readonly Verdict[], onAnswered?: () => void) {
    const answered = verdicts.map(({ stack }) => stack);
    const groups = verdicts.map(({ same }) => same).filter(looks => looks.length > 1);
    const askAgain = () => {
      markAnswered(answered, false);
      turnPage();
    };
    prepare(groups, async merges => {
      if (isSaving.current) return;
      isSaving.current = true;
      const isStored = await mergeLooks(merges, verdicts.flatMap(differentPairs), askAgain);
      isSaving.current = false;
      if (!isStored) return;
      markAnswered(answered, true);
      onAnswered?.();
    });
  }

  return (
    <>
      <StackPage
        key={pageNumber}
        verdicts={stacks.slice(0, STACKS_A_PAGE).map(stack => ({
          stack,
          same: stack.looks.filter(({ id }) => stack.sureIds.has(id) !== changedIds.has(id)),
        }))}
        total={stacks.length}
        isFirst={pageNumber === 0}
        onToggle={looks =>
          setChangedIds(before => looks.reduce((ids, { id }) => toggled(ids, id), before))
        }
        onConfirm={seen => answer(seen, turnPage)}
        onNotTheSame={stack => answer([{ stack, same: [] }])}
        onFinish={onFinish}
      />
      {sheet}
    </>
  );
}
