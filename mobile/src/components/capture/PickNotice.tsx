import { Button } from '#/components/design-system/Button';
import { Notice } from '#/components/design-system/Notice';
import { canOpenSystemSettings, openSystemSettings } from '#/device/system/system-settings';
import { t } from '#/translations';
import type { PickProblem } from './usePhotoPicking';

export function PickNotice({ problem }: { problem?: PickProblem }) {
  return (
    <Notice testID="pick-problem" message={problem?.message} danger={!problem?.isHint}>
      {problem?.inSettings && canOpenSystemSettings && (
        <Button
          testID="pick-open-settings"
          label={t('capture.picker.openSettings')}
          variant="outline"
          compact
          onPress={() => void openSystemSettings()}
        />
      )}
    </Notice>
  );
}
