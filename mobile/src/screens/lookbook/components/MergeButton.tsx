import { Button, type ButtonProps } from '#/components/design-system/Button';
import { Dialog } from '#/components/design-system/Dialog';
import { useOverlay } from '#/components/design-system/useOverlay';
import { useMerging } from '#/components/looks/merge/useMerging';
import { useAppNavigation } from '#/navigation/types';
import type { LookView } from '#/state/lookbook/lookbook';
import { mergeLooks } from '#/state/merging/merges';
import { t } from '#/translations';

/** More than this is likelier to be a slip after "All", and Undo lasts only a moment. */
const MOST_WITHOUT_ASKING = 10;

interface Props extends Pick<ButtonProps, 'style'> {
  looks: readonly LookView[];
  onDone: () => void;
}

/** With nothing selected, it leads to the Looks that the server would merge. */
export function MergeButton({ looks, onDone, style }: Props) {
  const navigation = useAppNavigation();
  const asking = useOverlay();
  const { prepare, sheet } = useMerging();
  const merge = () => prepare([looks], async merges => (await mergeLooks(merges)) && onDone());
  const shared = { compact: true, variant: 'outline', style } as const;

  return (
    <>
      {looks.length === 0 ? (
        <Button
          {...shared}
          testID="selection-find-repeats"
          label={t('merging.stacks.find')}
          onPress={() => navigation.navigate('SameOutfit')}
        />
      ) : (
        <Button
          {...shared}
          testID="selection-merge"
          label={t('merging.merge')}
          disabled={looks.length < 2}
          onPress={looks.length > MOST_WITHOUT_ASKING ? asking.open : merge}
        />
      )}
      <Dialog
        {...asking.props}
        testID="merge-dialog"
        title={t('merging.many.title', { count: looks.length })}
        message={t('merging.many.message')}
        confirmLabel={t('merging.merge')}
        onConfirm={() => asking.closeThen(merge)}
      />
      {sheet}
    </>
  );
}
