import { pieceParams } from '@lookbook/core/api/pieces';
import { piecesAlike } from '@lookbook/core/insights/owned-alike';
import { LIMITS } from '@lookbook/core/limits';
import { formatPrice } from '@lookbook/core/money';
import { wardrobePiece } from '@lookbook/core/pieces/wardrobe';
import { foldName } from '@lookbook/core/text';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { Field } from '#/components/design-system/Field';
import { Notice } from '#/components/design-system/Notice';
import { Sheet } from '#/components/design-system/Sheet';
import { Text } from '#/components/design-system/Text';
import { logAndDescribe } from '#/format/errors';
import { edits } from '#/state/lookbook/lookbook-actions';
import { showToast } from '#/state/session/toasts';
import { t } from '#/translations';
import type { PieceSheetProps } from './sheet-props';

const SUGGESTED = 6;

interface Draft {
  typed?: string;
  /** The key of the piece whose price stays. */
  priceOf?: string;
  error?: string;
}

interface Props extends PieceSheetProps {
  onRenaming: (name: string) => void;
  onRenamed: (name: string) => void;
}

/** A merge is a rename to the name of another piece, and says so before it happens. */
export function RenameSheet({
  scope: { looks, pieces },
  piece,
  overlay,
  onRenaming,
  onRenamed,
}: Props) {
  const [{ typed = piece.name, priceOf, error }, setDraft] = useState<Draft>({});
  const { visible } = overlay.props;
  const key = foldName(typed);
  const target = key === piece.key ? undefined : wardrobePiece(looks, pieces, key);
  const suggestions = useMemo(() => {
    if (!visible) return [];
    const { same, similar, named } = piecesAlike(looks, typed, pieces);
    return [...same, ...named, ...similar]
      .filter(other => other.key !== piece.key)
      .slice(0, SUGGESTED);
  }, [visible, looks, pieces, typed, piece.key]);
  const prices = (target ? [target, piece] : []).flatMap(({ key: of, name }) => {
    const { priceCents, currency } = pieces.get(of) ?? {};
    if (priceCents == null || !currency) return [];
    return { of, name, price: { priceCents, currency }, text: formatPrice(priceCents, currency) };
  });
  const mustChoose = new Set(prices.map(({ price }) => Object.values(price).join())).size > 1;
  const losesPhoto = [piece.key, key].every(each => pieces.get(each)?.imageKey);
  const kept = prices.find(({ of }) => of === priceOf)?.price;

  const save = async () => {
    const { data, error: refusal } = pieceParams.safeParse({ name: target?.name ?? typed });
    if (!data) return setDraft({ typed, error: refusal.issues[0]?.message });
    if (data.name === piece.name) return overlay.close();
    try {
      onRenaming(data.name);
      await edits().editPiece(piece.name, { ...data, ...kept });
      onRenamed(data.name);
      overlay.closeThen(() => {
        setDraft({});
        showToast(t(target ? 'insights.rename.merged' : 'insights.rename.renamed', data));
      });
    } catch (failure) {
      setDraft({ typed, error: logAndDescribe(failure) });
    }
  };

  return (
    <Sheet
      {...overlay.props}
      testID="rename-sheet"
      title={t('insights.rename.open')}
      subtitle={t('insights.rename.about')}
      footer={
        <Button
          testID="rename-save"
          label={t(target ? 'insights.rename.merge' : 'insights.rename.rename')}
          disabled={mustChoose && !kept}
          onPress={() => void save()}
        />
      }
    >
      <Field
        testID="rename-name"
        label={t('insights.rename.name')}
        autoCapitalize="none"
        limit={LIMITS.pieceNameLength}
        value={typed}
        error={error}
        onChangeText={text => setDraft({ typed: text })}
        // A merge cannot be undone, so it takes the button.
        onSubmitEditing={() => !target && void save()}
      />
      {suggestions.length > 0 && (
        <View>
          <Text variant="smallStrong">{t('insights.rename.suggestions')}</Text>
          <ChipGroup>
            {suggestions.map(other => (
              <Chip
                key={other.key}
                testID={`rename-into-${other.key}`}
                label={other.name}
                selected={other.key === key}
                onPress={() => setDraft({ typed: other.key === key ? undefined : other.name })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      {mustChoose && (
        <View role="radiogroup" aria-label={t('pieces.whichPrice')}>
          <Text variant="smallStrong">{t('pieces.whichPrice')}</Text>
          <ChipGroup>
            {prices.map(({ of, name, text }) => (
              <Chip
                key={of}
                testID={`rename-price-${of}`}
                label={name}
                detail={text}
                role="radio"
                selected={of === priceOf}
                onPress={() => setDraft({ typed, priceOf: of })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <Notice
        testID="rename-merge-notice"
        message={
          target &&
          [
            t('insights.rename.warning', { from: piece.name, to: target.name }),
            ...(losesPhoto ? [t('pieces.losesPhoto', { name: piece.name })] : []),
          ].join(' ')
        }
      />
    </Sheet>
  );
}
