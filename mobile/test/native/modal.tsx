import { createElement, useEffect, useRef } from 'react';

/** As on iOS, `onDismiss` follows a modal that is hidden, but not one that is unmounted. */
export function Modal({ visible = true, ...props }) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (wasVisible.current && !visible) props.onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? createElement('Modal', { visible, ...props }) : null;
}
