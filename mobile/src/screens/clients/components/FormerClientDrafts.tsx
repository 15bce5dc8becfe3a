import type { ClientSummary } from '@lookbook/core/api/services';
import { StyleSheet } from 'react-native';
import { DraftOffers } from '#/components/capture/DraftOffers';
import { readableColumn } from '#/components/design-system/Screen';
import { isLookDraft } from '#/state/drafts/look-draft';
import { useDrafts } from '#/state/drafts/useDrafts';
import { space } from '#/theme';

/** The stylist's unfinished Looks that no workspace is left to offer. */
export function FormerClientDrafts({ clients }: { clients: readonly ClientSummary[] }) {
  const ownerId = useDrafts().drafts.find(
    draft => isLookDraft(draft) && !clients.some(client => client.clientId === draft.ownerId),
  )?.ownerId;
  if (!ownerId) return null;
  return <DraftOffers ownerId={ownerId} most={1} style={[readableColumn, styles.offer]} />;
}

const styles = StyleSheet.create({ offer: { paddingBottom: space.sm } });
