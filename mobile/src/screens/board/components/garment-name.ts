import type { Garment } from '#/state/boards/garments';
import { t } from '#/translations';

export const garmentName = ({ piece, category }: Garment): string =>
  piece?.name ?? (category ? t(`pieces.category.${category}`) : t('board.garment'));
