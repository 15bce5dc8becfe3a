import { LIMITS } from '@lookbook/core/limits';
import { keepBothNotes } from '@lookbook/core/looks/merge';
import { characterCount } from '@lookbook/core/text';
import { Button } from '#/components/design-system/Button';
import { Card } from '#/components/design-system/Section';
import { Text } from '#/components/design-system/Text';
import { edits } from '#/state/lookbook/lookbook-actions';
import { attempt } from '#/state/session/toasts';
import { t } from '#/translations';

interface Props {
  writeId: string;
  mine: string;
  theirs: string;
  /** What both began with. */
  base?: string;
}

export function NotesChoice({ writeId, mine, theirs, base }: Props) {
  const both = keepBothNotes(theirs, mine, base);
  const keep = (choice: 'keepMine' | 'keepTheirs' | 'keepBoth', notes: string) => (
    <Button
      testID={`sync-${choice}-${writeId}`}
      label={t(`sync.notes.${choice}`)}
      variant="outline"
      compact
      onPress={() => void attempt(edits().chooseNotes(writeId, notes))}
    />
  );
  const version = (side: 'mine' | 'theirs', notes: string) => (
    <>
      <Text variant="captionStrong" tone="muted">
        {t(`sync.notes.${side}`)}
      </Text>
      <Text selectable>{notes || t('sync.notes.none')}</Text>
    </>
  );
  return (
    <>
      <Card>
        {version('mine', mine)}
        {keep('keepMine', mine)}
      </Card>
      <Card>
        {version('theirs', theirs)}
        {keep('keepTheirs', theirs)}
      </Card>
      {!!mine && !!theirs && characterCount(both) <= LIMITS.notes && keep('keepBoth', both)}
    </>
  );
}
