import { tagsFromNames } from '@lookbook/core/looks/tags';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { ProgressBar } from '#/components/design-system/ProgressBar';
import { Card } from '#/components/design-system/Section';
import { Text } from '#/components/design-system/Text';
import { Thumbnail } from '#/components/looks/Photo';
import { lookName } from '#/format/looks';
import { discardWrite, edits } from '#/state/lookbook/lookbook-actions';
import { type QueuedWrite, useReplicaState } from '#/state/lookbook/replica-state';
import { describeProblem, describeWrite } from '#/state/lookbook/sync-status';
import { attempt } from '#/state/session/toasts';
import { isErasureNotice } from '#/sync/client-copies';
import { lookIdOf } from '#/sync/lookbook-view';
import { photoAt } from '#/sync/records/look';
import { colors, sizes, space } from '#/theme';
import { t } from '#/translations';
import { NotesChoice } from './NotesChoice';

interface Props {
  write: QueuedWrite;
  onDiscard: (write: QueuedWrite) => void;
}

export const WriteRow = memo(function WriteRow({ write, onDiscard }: Props) {
  const { id, ownerId, problem, subject } = write;
  const look = useReplicaState(state =>
    state.lookbooks[ownerId]?.lookById.get(lookIdOf(write) ?? ''),
  );
  const progress = useReplicaState(state => state.uploads[id]);
  const staged = write.photo && { file: write.photo.file };
  const photo = staged ?? look?.photo ?? (subject && photoAt(ownerId, subject.imageKey));
  const tags =
    write.type === 'addLook' ? write.content : (look ?? (subject && tagsFromNames(subject.names)));
  const { title, text } = describeWrite(write);
  return (
    <View testID={`sync-write-${id}`} style={styles.row}>
      <View style={styles.summary}>
        {photo && <Thumbnail photo={photo} width={sizes.target} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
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
      {write.type === 'editLook' && problem?.theirNotes !== undefined ? (
        <NotesChoice
          writeId={id}
          mine={text ?? ''}
          theirs={problem.theirNotes}
          base={write.baseNotes}
        />
      ) : (
        <>
          {(problem || write.type === 'sendMessage') && !!text && (
            <Card>
              <Text variant="captionStrong" tone="muted">
                {t('sync.notes.typed')}
              </Text>
              <Text selectable>{text}</Text>
            </Card>
          )}
          {(problem ?? write.photo) && <Actions write={write} onDiscard={onDiscard} />}
        </>
      )}
    </View>
  );
});

function Actions({ write, onDiscard }: Props) {
  const { id, problem } = write;
  const button = (name: string, label: string, onPress: () => void) => (
    <Button
      testID={`sync-${name}-${id}`}
      {...{ label, onPress }}
      variant={name === 'discard' ? 'dangerText' : 'outline'}
      compact
    />
  );
  const retry = () => void attempt(edits().retry([id]));
  return (
    <View style={styles.actions}>
      {problem?.kind === 'lookDeleted' || isErasureNotice(write) ? (
        button('dismiss', t('sync.dismiss'), () => void discardWrite(write))
      ) : (
        <>
          {button('discard', t('common.discard'), () => onDiscard(write))}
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
