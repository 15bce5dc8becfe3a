import { lazyOverlay } from '#/components/design-system/lazy-component';

/** The sheet brings the photo pickers' code, which no screen should wait for. */
export const AddLookSheet = lazyOverlay(async () => (await import('./AddLookSheet')).AddLookSheet);
