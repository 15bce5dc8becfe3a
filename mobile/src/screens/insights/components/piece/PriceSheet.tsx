import { currencyField } from '@lookbook/core/api/fields';
import { costPerWear } from '@lookbook/core/insights/pieces';
import { LIMITS } from '@lookbook/core/limits';
import {
  decimalMark,
  formatPrice,
  parsePrice,
  priceAsTyped,
  usualCurrency,
} from '@lookbook/core/money';
import type { Piece } from '@lookbook/core/records/piece';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Field } from '#/components/design-system/Field';
import { Notice } from '#/components/design-system/Notice';
import { Sheet } from '#/components/design-system/Sheet';
import { TightText } from '#/components/design-system/text-scale';
import { logAndDescribe } from '#/format/errors';
import { localCurrency } from '#/format/locale';
import { formatNumber } from '#/format/numbers';
import { edits } from '#/state/lookbook/lookbook-actions';
import { space } from '#/theme';
import { t } from '#/translations';
import type { PieceSheetProps } from './sheet-props';

interface Draft {
  amount?: string;
  currency?: string;
  /** Errors wait for Save: a half-typed price is not a mistake. */
  submitted?: boolean;
  failure?: string;
}

/** What is typed outlasts the sheet, so a stray tap beside it loses nothing. */
export function PriceSheet({ scope, piece, overlay }: PieceSheetProps) {
  const [draft, setDraft] = useState<Draft>({});
  const saved = scope.prices.get(piece.key);
  const currency =
    draft.currency ?? saved?.currency ?? usualCurrency(scope.prices.values()) ?? localCurrency();
  const code = currencyField.safeParse(currency.trim());
  const inHand = code.data ?? localCurrency();
  const mark = decimalMark(inHand);
  const amount =
    draft.amount ?? (saved?.priceCents == null ? '' : priceAsTyped(saved.priceCents, mark));

  const price = parsePrice(amount, inHand);
  const cost = price.ok ? costPerWear(price.priceCents, piece.wearCount) : null;
  const reading = price.ok && [
    formatPrice(price.priceCents, price.currency),
    cost !== null && t('insights.piece.aWear', { cost: formatPrice(cost, price.currency) }),
  ];
  const problem =
    !price.ok &&
    t(`insights.price.problem.${price.problem}`, {
      mark,
      most: formatNumber(LIMITS.priceCents / 100),
    });

  const store = (changes: Partial<Piece>) =>
    edits()
      .editPiece(piece.name, changes)
      .then(
        () => overlay.closeThen(() => setDraft({})),
        (error: unknown) => setDraft({ ...draft, failure: logAndDescribe(error) }),
      );
  const save = () => {
    if (!price.ok || !code.success) return setDraft({ ...draft, submitted: true });
    void store({ priceCents: price.priceCents, currency: price.currency });
  };

  return (
    <Sheet
      {...overlay.props}
      testID="price-sheet"
      title={t('insights.price.title', { name: piece.name })}
      subtitle={t('insights.price.private')}
      footer={
        <>
          <Button testID="price-save" label={t('common.save')} onPress={save} />
          {saved?.priceCents != null && (
            <Button
              testID="price-remove"
              label={t('insights.price.remove')}
              variant="dangerText"
              onPress={() => void store({ priceCents: null, currency: null })}
            />
          )}
        </>
      }
    >
      <TightText>
        <View style={styles.fields}>
          <View style={styles.amount}>
            <Field
              testID="price-amount"
              label={t('insights.price.amount')}
              inputMode="decimal"
              autoFocus
              value={amount}
              onChangeText={text => setDraft({ currency: draft.currency, amount: text })}
              onSubmitEditing={save}
              hint={
                reading
                  ? reading.filter(Boolean).join(' · ')
                  : t('insights.price.example', { mark })
              }
              error={(draft.submitted && problem) || undefined}
            />
          </View>
          <View style={styles.currency}>
            <Field
              testID="price-currency"
              label={t('insights.price.currency')}
              autoCapitalize="characters"
              autoCorrect={false}
              value={currency}
              onChangeText={text => setDraft({ amount: draft.amount, currency: text })}
              onSubmitEditing={save}
              error={draft.submitted ? code.error?.issues[0]?.message : undefined}
            />
          </View>
        </View>
      </TightText>
      <Notice testID="price-failure" message={draft.failure} danger />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: space.sm },
  amount: { flex: 2 },
  currency: { flex: 1 },
});
