import { View } from 'react-native';
import { Button } from '#/components/design-system/Button';
import { ListRow } from '#/components/design-system/ListRow';
import { ErrorNotice } from '#/components/design-system/Notice';
import { Sheet } from '#/components/design-system/Sheet';
import { Text } from '#/components/design-system/Text';
import { useOverlay } from '#/components/design-system/useOverlay';
import { formatNumber } from '#/format/numbers';
import { useBlocks, useUnblock } from '#/state/styling/safety';
import { t } from '#/translations';

/** Shows only once somebody is blocked. */
export function BlockedRow() {
  const sheet = useOverlay();
  const blocks = useBlocks();
  const unblocking = useUnblock();
  const title = t('settings.safety.list');
  return (
    <>
      {blocks.length > 0 && (
        <ListRow
          testID="settings-blocked"
          title={title}
          value={formatNumber(blocks.length)}
          onPress={sheet.open}
        />
      )}
      <Sheet {...sheet.props} testID="blocked" title={title}>
        <View>
          {blocks.map(({ userId, displayName }) => (
            <ListRow
              key={userId}
              testID={`blocked-${userId}`}
              title={displayName}
              trailing={
                <Button
                  testID={`unblock-${userId}`}
                  label={t('settings.safety.unblock')}
                  variant="outline"
                  compact
                  busy={unblocking.isPending && unblocking.variables === userId}
                  onPress={() => unblocking.mutate(userId)}
                />
              }
            />
          ))}
        </View>
        <Text variant="small" tone="muted">
          {t(blocks.length > 0 ? 'settings.safety.unblockEffect' : 'settings.safety.nobody')}
        </Text>
        <ErrorNotice testID="blocked-error" error={unblocking.error} />
      </Sheet>
    </>
  );
}
