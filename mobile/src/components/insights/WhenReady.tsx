import type { ReactNode } from 'react';
import { EmptyState } from '#/components/design-system/EmptyState';
import { FirstSync } from '#/components/sync/FirstSync';
import { t } from '#/translations';
import type { Scope } from './scope';

/** Figures from half a history would be wrong, so nothing shows until all of it has arrived. */
export function WhenReady({ scope, children }: { scope: Scope; children: ReactNode }) {
  if (scope.status === 'ready') return children;
  if (scope.status === 'loading') return <FirstSync shape="rows" />;
  return (
    <EmptyState
      testID="lookbook-ended"
      title={t('history.ended.title')}
      message={t('history.ended.message')}
    />
  );
}
