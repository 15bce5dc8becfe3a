import { enteredNames, namesWithout } from '@lookbook/core/looks/names';
import { allTags, BUILT_IN_TAGS, tagsFromNames } from '@lookbook/core/looks/tags';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { ListRow } from '#/components/design-system/ListRow';
import { Notice } from '#/components/design-system/Notice';
import { Card, Section } from '#/components/design-system/Section';
import { Sheet } from '#/components/design-system/Sheet';
import { SwitchRow } from '#/components/design-system/SwitchRow';
import { useOverlay } from '#/components/design-system/useOverlay';
import { TagChips } from '#/components/looks/TagPicker';
import { tagLabel } from '#/format/looks';
import { DetailFields } from '#/screens/capture/components/form/DetailFields';
import { KindControl } from '#/screens/capture/components/form/KindControl';
import { useDraftActions } from '#/screens/capture/hooks/useDraftActions';
import type { LookFields } from '#/state/drafts/fields';
import { type LookDraft, wearOf, withSharedNotes } from '#/state/drafts/look-draft';
import { colors, sizes, space } from '#/theme';
import { t } from '#/translations';

interface Props {
  draft: LookDraft;
  byStylist: boolean;
  /** Beside the heading. */
  action: ReactNode;
}

/** What is set beyond the occasion, whose chips are in view. */
function summarise({ tags, pieces, notes }: LookFields): string {
  const others = namesWithout(allTags(tagsFromNames(enteredNames(tags))), BUILT_IN_TAGS.occasion);
  const parts = [...others.map(tagLabel), ...enteredNames(pieces), notes.trim()];
  return parts.filter(Boolean).join(' · ');
}

function describeWears({ photos, value: form }: LookDraft): string {
  const count = photos.filter(photo => wearOf(form, photo)).length;
  const isFlatLay = count === 0 && form.logsDays && form.fields.kind === 'flatlay';
  return isFlatLay ? t('capture.import.flatLaysNotLogged') : t('capture.import.wears', { count });
}

/** What every photo of the import shares. The occasion takes one tap, and the rest is in a sheet. */
export function BatchCard({ draft, byStylist, action }: Props) {
  const { ownerId, photos, value: form } = draft;
  const { fields } = form;
  const { change: onChange, changeForm } = useDraftActions(draft);
  const ownNotes = photos.filter(({ id }) => form.own[id]?.notes !== undefined).length;
  const sheet = useOverlay();
  return (
    <Card style={styles.card}>
      <Section title={t('capture.import.forAll')} action={action} style={styles.tags}>
        <TagChips
          testID="import-tag"
          category="occasion"
          value={fields.tags}
          onChange={tags => onChange({ tags })}
        />
      </Section>
      {!byStylist && (
        <SwitchRow
          testID="import-log-days"
          title={t('capture.import.logDays')}
          subtitle={describeWears(draft)}
          value={!!form.logsDays}
          style={styles.row}
          last
          onChange={logsDays => changeForm(old => ({ ...old, logsDays }))}
        />
      )}
      <ListRow
        testID="import-all"
        title={t(`capture.import.savedAs.${fields.kind}`)}
        subtitle={summarise(fields) || t('capture.import.more')}
        last
        onPress={sheet.open}
        style={[styles.row, styles.more]}
      />
      <Sheet
        {...sheet.props}
        testID="import-all-sheet"
        title={t('capture.import.allTitle')}
        subtitle={t('capture.import.allSubtitle')}
        footer={<Button testID="import-all-done" label={t('common.done')} onPress={sheet.close} />}
      >
        <KindControl
          testID="import-all-kind"
          value={fields.kind}
          onChange={kind => onChange({ kind })}
        />
        <DetailFields testID="import-all" {...{ ownerId, fields, onChange }} />
        <Notice
          testID="import-own-notes"
          message={ownNotes > 0 ? t('capture.import.ownNotes', { count: ownNotes }) : null}
        >
          <Button
            testID="import-share-notes"
            label={t('capture.import.shareNotes')}
            variant="outline"
            compact
            onPress={() => changeForm(withSharedNotes)}
          />
        </Notice>
      </Sheet>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.xs, paddingBottom: 0 },
  tags: { gap: 0 },
  row: { paddingVertical: space.sm },
  more: { borderTopWidth: sizes.border, borderTopColor: colors.chip },
});
