import type { ReactNode } from 'react';
import { useIsPainted } from '#/components/design-system/useValueAfterPaint';

export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useIsPainted() ? children : null;
