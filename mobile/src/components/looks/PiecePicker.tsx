import { namesByUse } from '@lookbook/core/looks/names';
import { lookContentSchema } from '@lookbook/core/records/look';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NamePicker } from '#/components/design-system/NamePicker';
import { useLookbook } from '#/state/lookbook/lookbook';
import type { PickerProps } from './TagPicker';

export function PiecePicker({ ownerId, ...picker }: PickerProps) {
  const { t } = useTranslation();
  const { looks } = useLookbook(ownerId);
  const known = useMemo(() => namesByUse(looks.flatMap(look => look.pieces)), [looks]);
  return (
    <NamePicker
      {...picker}
      label={t('capture.names.pieces')}
      placeholder={t('capture.names.piecePlaceholder')}
      known={known}
      schema={lookContentSchema.shape.pieces}
    />
  );
}
