import type { Stack } from '@lookbook/core/api/recognition';
import { useState } from 'react';
import { useLookbook } from '#/state/lookbook/lookbook';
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
  if (!round && suggestions.isCurrent) setRound(suggestions.stacks);
  const stacks = useOpenStacks(lookbook, round);

  if (!round) return <Waiting suggestions={suggestions} />;
  if (stacks.length > 0 && !isFinished) {
    return <Questions stacks={stacks} onFinish={() => setFinished(true)} />;
  }
  return (
    <Result
      foundNone={round.length === 0}
      more={suggestions.isCurrent ? latest.length : stacks.length}
      onMore={() => {
        if (suggestions.isCurrent) setRound(suggestions.stacks);
        setFinished(false);
      }}
    />
  );
}
