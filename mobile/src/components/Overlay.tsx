import { useState } from 'react';
import { lazyComponent } from './lazy-component';
import type { ModalLayerProps } from './ModalLayer';

const ModalLayer = lazyComponent(async () => (await import('./ModalLayer')).ModalLayer);

/** Costs nothing until it is first opened. */
export function Overlay(props: ModalLayerProps) {
  const [wasOpened, setWasOpened] = useState(false);
  if (props.visible && !wasOpened) setWasOpened(true);
  return wasOpened ? <ModalLayer {...props} /> : null;
}
