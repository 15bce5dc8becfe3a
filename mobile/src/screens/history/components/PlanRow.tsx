import type { Planned } from '@lookbook/core/plans/planned';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '#/components/design-system/IconButton';
import { ListRow } from '#/components/design-system/ListRow';
import { Thumbnail } from '#/components/looks/Photo';
import { piecesOrTags } from '#/format/looks';
import type { LookView } from '#/state/lookbook/lookbook';
import { sizes, space } from '#/theme';
import { t } from '#/translations';

interface Props extends Planned<LookView> {
  onOpen: () => void;
  onRemove: () => void;
}

export function PlanRow({ plan, look, onOpen, onRemove }: Props) {
  return (
    <View style={styles.row}>
      <ListRow
        testID={`plan-row-${plan.lookId}`}
        title={t('days.plan.label')}
        subtitle={piecesOrTags(look)}
        leading={<Thumbnail photo={look.photo} width={sizes.rowPhoto} />}
        trailing={null}
        last
        onPress={onOpen}
        style={styles.entry}
      />
      <IconButton
        testID={`plan-remove-${plan.lookId}`}
        label={t('common.remove')}
        icon={X}
        tone="muted"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  entry: { flex: 1, gap: space.lg, paddingVertical: space.xs },
});
