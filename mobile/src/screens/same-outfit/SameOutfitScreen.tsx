import type { Stack } from '@lookbook/core/api/recognition';
import { useState } from 'react';
import { useLookbook } from '#/state/lookbook/lookbook';
import { isSure } from '#/state/merging/stacks';
import { useOpenStacks, useSuggestions } from '#/state/merging/suggestions';
import { Questions } from './components/Questions';
import { Result } from './components/Result';
import { Waiting } from './components/Waiting';

export function SameOutfitScreen() {
  const lookbook = useLookbook();
  const suggestions = useSuggestions(lookbook, { polls: true });
  const latest = useOpenStacks(lookbook, suggestions.stacks);
  // A round keeps the stacks that it began with, so that nothing moves under the finger.
  const [round, setRound] = useState<readonly Stack[]>();
  const [isFinished, setFinished] = useState(false);
  const [roundsDone, setRoundsDone] = useState(0);
  if (!round && suggestions.isCurrent) setRound(suggestions.stacks);
  const stacks = useOpenStacks(lookbook, round);

  if (!round) return <Waiting suggestions={suggestions} />;
  if (stacks.length > 0 && !isFinished) {
    return <Questions stacks={stacks} onFinish={() => setFinished(true)} />;
  }
  // Merging brings further likenesses to light. Doubtful ones never run out, so they get one round.
  const isWorthAnother = suggestions.isCurrent && (roundsDone === 0 || latest.some(isSure));
  const next = stacks.length === 0 && isWorthAnother ? latest : stacks;
  return (
    <Result
      foundNone={round.length === 0}
      more={next.length}
      onMore={() => {
        setFinished(false);
        if (next === stacks) return;
        setRound(suggestions.stacks);
        setRoundsDone(roundsDone + 1);
      }}
    />
  );
}
