import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { Dialog } from '#/components/design-system/Dialog';
import { EmptyState } from '#/components/design-system/EmptyState';
import { List } from '#/components/design-system/List';
import { Notice } from '#/components/design-system/Notice';
import { readableColumn, Screen } from '#/components/design-system/Screen';
import { Section } from '#/components/design-system/Section';
import { useOverlay } from '#/components/design-system/useOverlay';
import { describeError } from '#/format/errors';
import { discardWrite, edits, syncNow } from '#/state/lookbook/lookbook-actions';
import { type QueuedWrite, useReplicaState } from '#/state/lookbook/replica-state';
import { attempt } from '#/state/session/toasts';
import { space } from '#/theme';
import { t } from '#/translations';
import { WriteRow } from './components/WriteRow';

interface Group {
  id: 'attention' | 'recovered' | 'waiting';
  writes: readonly QueuedWrite[];
}

/** Writes that wait behind a parked Look are not listed: they go, or are discarded, with it. */
function rowsOf(
  writes: readonly QueuedWrite[],
  waiting: readonly QueuedWrite[],
): (Group | QueuedWrite)[] {
  const isRecovered = (write: QueuedWrite) => write.problem?.kind === 'recovered';
  const groups: Group[] = [
    { id: 'attention', writes: writes.filter(write => write.problem && !isRecovered(write)) },
    { id: 'recovered', writes: writes.filter(isRecovered) },
    { id: 'waiting', writes: waiting },
  ];
  return groups.flatMap(group => (group.writes.length ? [group, ...group.writes] : []));
}

export function SyncStatusScreen() {
  const writes = useReplicaState(state => state.writes);
  const waiting = useReplicaState(state => state.waiting);
  const rows = useMemo(() => rowsOf(writes, waiting), [writes, waiting]);

  const [unwanted, setUnwanted] = useState<QueuedWrite>();
  const { open, closeThen, props: dialog } = useOverlay();
  const askToDiscard = useCallback(
    (write: QueuedWrite) => {
      setUnwanted(write);
      open();
    },
    [open],
  );

  return (
    <Screen testID="sync-status" title={t('sync.title')} scroll={false}>
      <List
        data={rows}
        keyExtractor={row => row.id}
        getItemType={row => ('writes' in row ? 'group' : 'write')}
        renderItem={({ item: row }) => (
          <View style={readableColumn}>
            {'writes' in row ? (
              <GroupHeading {...row} />
            ) : (
              <WriteRow write={row} onDiscard={askToDiscard} />
            )}
          </View>
        )}
        ListHeaderComponent={Troubles}
        ListEmptyComponent={
          <EmptyState
            testID="sync-empty"
            icon={CloudCheck}
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
      />
      <Dialog
        {...dialog}
        testID="sync-discard"
        title={t('sync.discard.title')}
        message={t('sync.discard.message')}
        confirmLabel={t('common.discard')}
        danger
        onConfirm={() => closeThen(() => unwanted && void discardWrite(unwanted))}
      />
    </Screen>
  );
}

function Troubles() {
  const failure = useReplicaState(state => state.failure);
  const uploadFailure = useReplicaState(state => state.uploadFailure);
  const unreadable = useReplicaState(state => state.unreadableWrites);
  const [syncing, setSyncing] = useState(false);
  const trouble = failure
    ? t('sync.keptSafe', { reason: describeError(failure) })
    : uploadFailure
      ? t('sync.uploadFailed', { reason: describeError(uploadFailure) })
      : null;
  const retry = () => {
    setSyncing(true);
    void syncNow().then(() => setSyncing(false));
  };
  return (
    <View style={[readableColumn, styles.troubles]}>
      <Notice testID="sync-failure" message={trouble}>
        <Button
          testID="sync-now"
          label={t('sync.syncNow')}
          compact
          busy={syncing}
          onPress={retry}
        />
      </Notice>
      <Notice
        testID="sync-unreadable"
        danger
        message={unreadable ? t('sync.unreadable', { count: unreadable }) : null}
      />
    </View>
  );
}

function GroupHeading({ id, writes }: Group) {
  const recovered = id === 'recovered';
  return (
    <Section
      title={t(`sync.groups.${id}`)}
      subtitle={recovered ? t('sync.groups.recoveredHint') : undefined}
      style={styles.group}
    >
      {recovered && (
        <Button
          testID="sync-restore-all"
          label={t('sync.groups.restoreAll')}
          compact
          onPress={() => void attempt(edits().retry(writes.map(write => write.id)))}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  troubles: { gap: space.sm, paddingTop: space.sm },
  group: { paddingTop: space.lg },
});
