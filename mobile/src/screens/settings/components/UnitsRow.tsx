import { type Units, unitsField } from '@lookbook/core/api/accounts';
import { TEMPERATURE_SYMBOL } from '@lookbook/core/weather/temperature';
import { StyleSheet, View } from 'react-native';
import { changeAccount } from '#/api/account';
import { ListRow } from '#/components/design-system/ListRow';
import { SegmentedControl } from '#/components/design-system/SegmentedControl';
import { PinnedText } from '#/components/design-system/text-scale';
import { rememberUser, useUser } from '#/state/session/account';
import { useOnlineAction } from '#/state/session/queries';
import { showErrorToast } from '#/state/session/toasts';
import { sizes, space } from '#/theme';
import { t } from '#/translations';

const OPTIONS = unitsField.options.map(value => ({ value, label: TEMPERATURE_SYMBOL[value] }));

export function UnitsRow() {
  const saved = useUser().units;
  const change = useOnlineAction({
    // One at a time, so that the last tap is the one that stands.
    scope: { id: 'units' },
    mutationFn: async (units: Units) => rememberUser(await changeAccount({ units })),
    onError: showErrorToast,
  });
  return (
    <PinnedText>
      <ListRow
        testID="settings-units-row"
        title={t('settings.units')}
        style={styles.row}
        trailing={
          <View style={styles.choice}>
            <SegmentedControl
              testID="settings-units"
              label={t('settings.units')}
              options={OPTIONS}
              value={change.isPending ? change.variables : saved}
              onChange={change.mutate}
            />
          </View>
        }
      />
    </PinnedText>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
  choice: { width: sizes.button * OPTIONS.length },
});
