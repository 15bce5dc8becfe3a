import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { ProgressBar } from '#/components/design-system/ProgressBar';
import { Card } from '#/components/design-system/Section';
import { Text } from '#/components/design-system/Text';
import { Thumbnail } from '#/components/looks/Photo';
import { describeProblem, describeWrite, notesOf } from '#/components/sync/describe-write';
import { lookName } from '#/format/looks';
import { edits, syncNow } from '#/state/lookbook/lookbook-actions';
import { type QueuedWrite, useReplicaState } from '#/state/lookbook/replica-state';
import { attempt } from '#/state/session/toasts';
import { lookIdOf, photoOf } from '#/sync/writes';
import { colors, sizes, space } from '#/theme';
import { NotesChoice } from './NotesChoice';

interface Props {
  write: QueuedWrite;
  onDiscard: (writeId: string) => void;
}

export const WriteRow = memo(function WriteRow({ write, onDiscard }: Props) {
  const { t } = useTranslation();
  const look = useReplicaState(state =>
    state.lookbooks[write.ownerId]?.lookById.get(lookIdOf(write) ?? ''),
  );
  const progress = useReplicaState(({ upload }) =>
    upload?.writeId === write.id ? upload.fraction : undefined,
  );
  const { id, problem } = write;
  const photo = photoOf(write) ?? look?.photo;
  const tags = write.type === 'addLook' ? write.content : look;
  const notes = notesOf(write);
  return (
    <View testID={`sync-write-${id}`} style={styles.row}>
      <View style={styles.summary}>
        {photo && <Thumbnail photo={photo} width={sizes.target} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{describeWrite(write)}</Text>
          {tags && (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {lookName(tags)}
            </Text>
          )}
          {progress !== undefined && (
            <ProgressBar testID="sync-upload" label={t('sync.uploadProgress')} value={progress} />
          )}
        </View>
      </View>
      {problem && problem.kind !== 'recovered' && (
        <Text variant="small" tone="danger">
          {describeProblem(problem)}
        </Text>
      )}
      {problem?.kind === 'notesChanged' ? (
        <NotesChoice writeId={id} mine={notes ?? ''} theirs={problem.theirNotes} />
      ) : (
        <>
          {problem && !!notes && (
            <Card>
              <Text variant="captionStrong" tone="muted">
                {t('sync.notes.mine')}
              </Text>
              <Text selectable>{notes}</Text>
            </Card>
          )}
          {(problem ?? photoOf(write)) && <Actions write={write} onDiscard={onDiscard} />}
        </>
      )}
    </View>
  );
});

function Actions({ write: { id, problem }, onDiscard }: Props) {
  const { t } = useTranslation();
  const button = (name: string, label: string, onPress: () => void) => (
    <Button
      testID={`sync-${name}-${id}`}
      {...{ label, onPress }}
      variant={name === 'discard' ? 'dangerText' : 'outline'}
      compact
    />
  );
  const retry = () => void attempt(edits().retry([id]).then(syncNow));
  return (
    <View style={styles.actions}>
      {problem?.kind === 'lookDeleted' || problem?.kind === 'draftErased' ? (
        button('dismiss', t('sync.dismiss'), () => void attempt(edits().discard(id)))
      ) : (
        <>
          {button('discard', t('common.discard'), () => onDiscard(id))}
          {button(
            'retry',
            t(problem?.kind === 'recovered' ? 'sync.restore' : 'common.retry'),
            retry,
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.sm,
    paddingVertical: space.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: space.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.sm },
});
