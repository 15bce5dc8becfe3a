import { lazyOverlay } from './lazy-component';

/** What Sheet and Dialog are built on. */
export const Overlay = lazyOverlay(async () => (await import('./ModalLayer')).ModalLayer);
