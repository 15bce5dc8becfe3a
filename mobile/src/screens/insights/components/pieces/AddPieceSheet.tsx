import { pieceParams } from '@lookbook/core/api/pieces';
import { guessCategory } from '@lookbook/core/garments/describe';
import { LIMITS } from '@lookbook/core/limits';
import { splitNames } from '@lookbook/core/looks/names';
import type { ShelfName } from '@lookbook/core/pieces/browse';
import { wardrobePiece } from '@lookbook/core/pieces/wardrobe';
import { foldName } from '@lookbook/core/text';
import { useState } from 'react';
import { Button } from '#/components/design-system/Button';
import { Field } from '#/components/design-system/Field';
import { Sheet } from '#/components/design-system/Sheet';
import { logAndDescribe } from '#/format/errors';
import { CategoryChips } from '#/screens/insights/components/piece/CategoryChips';
import type { PieceSheetProps } from '#/screens/insights/components/piece/sheet-props';
import { edits } from '#/state/lookbook/lookbook-actions';
import { t } from '#/translations';

interface Draft {
  typed: string;
  category?: ShelfName;
  error?: string;
  isSaved?: boolean;
}

/** A name is enough. Its page, which opens next, takes a photo and a price. */
export function AddPieceSheet({ scope, overlay }: Omit<PieceSheetProps, 'piece'>) {
  const [draft, setDraft] = useState<Draft>({ typed: '' });
  const { typed, category, isSaved } = draft;
  const owned = !isSaved && wardrobePiece(scope.looks, scope.pieces, foldName(typed));
  const guess = (overlay.props.visible && typed && guessCategory(typed)) || undefined;

  const open = (name: string) =>
    overlay.closeThen(() => {
      setDraft({ typed: '' });
      scope.openPiece(name);
    });

  async function save() {
    if (isSaved) return;
    if (owned) return open(owned.name);
    const { data, error } = pieceParams.safeParse({ name: splitNames(typed).join(' ') });
    if (!data) return setDraft({ ...draft, error: error.issues[0]?.message });
    setDraft({ ...draft, isSaved: true });
    await edits()
      .editPiece(data.name, { standalone: true, ...(category && { category }) })
      .then(
        () => open(data.name),
        (failure: unknown) => setDraft({ ...draft, error: logAndDescribe(failure) }),
      );
  }

  return (
    <Sheet
      {...overlay.props}
      testID="add-piece-sheet"
      title={t('pieces.add.title')}
      subtitle={t('pieces.add.about')}
      footer={
        <Button
          testID="add-piece-save"
          label={t(owned ? 'pieces.add.open' : 'pieces.add.save')}
          onPress={() => void save()}
        />
      }
    >
      <Field
        testID="add-piece-name"
        label={t('insights.rename.name')}
        placeholder={t('capture.names.piecePlaceholder')}
        autoFocus
        autoCapitalize="none"
        limit={LIMITS.pieceNameLength}
        value={typed}
        hint={owned ? t('pieces.add.owned') : undefined}
        error={draft.error}
        onChangeText={text => setDraft({ typed: text, category })}
        onSubmitEditing={() => void save()}
      />
      <CategoryChips
        value={category ?? guess}
        onChange={chosen => setDraft({ typed, category: chosen })}
      />
    </Sheet>
  );
}
