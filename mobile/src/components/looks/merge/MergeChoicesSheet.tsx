import { LIMITS } from '@lookbook/core/limits';
import { mergedLook } from '@lookbook/core/looks/merge';
import { characterCount } from '@lookbook/core/text';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Chip, ChipGroup } from '#/components/design-system/Chip';
import { Field } from '#/components/design-system/Field';
import { Section } from '#/components/design-system/Section';
import { Sheet } from '#/components/design-system/Sheet';
import type { OverlayState } from '#/components/design-system/useOverlay';
import { toggled } from '#/components/design-system/useSelection';
import { Thumbnail } from '#/components/looks/Photo';
import { isPastLimit, type MergeChoices, type PlannedMerge } from '#/state/merging/merges';
import { grid, sizes } from '#/theme';
import { t } from '#/translations';

const MOST = { customTags: LIMITS.customTagsPerLook, pieces: LIMITS.piecesPerLook };
const LISTS = ['customTags', 'pieces'] as const;
const PHOTOS_SHOWN = 4;

interface Props extends OverlayState {
  merge: PlannedMerge;
  onChoose: (choices: MergeChoices) => void;
}

/** Shows only the parts that are past a limit, with everything kept until the user drops it. */
export function MergeChoicesSheet({ merge, onChoose, ...overlay }: Props) {
  const { looks } = merge;
  const whole = useMemo(() => mergedLook(looks), [looks]);
  const [made, setMade] = useState<{ merge: PlannedMerge; choices: MergeChoices }>();
  const choices = made?.merge === merge ? made.choices : {};
  const change = (changes: MergeChoices) => setMade({ merge, choices: { ...choices, ...changes } });

  const names = (list: (typeof LISTS)[number]) => {
    const dropped = choices.remove?.[list] ?? [];
    const toggle = (name: string) =>
      change({ remove: { ...choices.remove, [list]: [...toggled(dropped, name)] } });
    const count = whole[list].length - dropped.length;
    return (
      <Section
        key={list}
        title={t(`merging.choices.${list}`)}
        subtitle={t('merging.choices.chosen', { count, most: MOST[list] })}
      >
        <ChipGroup>
          {whole[list].map(name => (
            <Chip
              key={name}
              testID={`merge-keep-${list}-${name}`}
              label={name}
              selected={!dropped.includes(name)}
              onPress={() => toggle(name)}
            />
          ))}
        </ChipGroup>
      </Section>
    );
  };

  return (
    <Sheet
      {...overlay}
      testID="merge-choices"
      title={t('merging.choices.title')}
      subtitle={t('merging.choices.subtitle')}
      footer={
        <Button
          testID="merge-choices-confirm"
          label={t('merging.merge')}
          disabled={isPastLimit({ looks, choices })}
          onPress={() => onChoose(choices)}
        />
      }
    >
      <View style={styles.photos}>
        {looks.slice(0, PHOTOS_SHOWN).map(look => (
          <Thumbnail key={look.id} photo={look.photo} width={sizes.rowPhoto} />
        ))}
      </View>
      {LISTS.filter(list => whole[list].length > MOST[list]).map(names)}
      {characterCount(whole.notes) > LIMITS.notes && (
        <Field
          testID="merge-notes"
          label={t('lookDetail.notes.title')}
          multiline
          limit={LIMITS.notes}
          value={choices.notes ?? whole.notes}
          onChangeText={notes => change({ notes, baseNotes: whole.notes })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ photos: { flexDirection: 'row', gap: grid.gap } });
