/** Publishes the height of the focused screen's footer content, so that a toast does not cover it. */

import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let focusedFooter: { height: number } | undefined;

function setFocusedFooter(footer: typeof focusedFooter): void {
  focusedFooter = footer;
  listeners.forEach(listener => listener());
}

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns a function that unregisters `height`, unless another footer has registered since. */
export function registerFooterHeight(height: number): () => void {
  const footer = { height };
  setFocusedFooter(footer);
  return () => {
    if (focusedFooter === footer) {
      setFocusedFooter(undefined);
    }
  };
}

export function useFooterHeight(): number {
  return useSyncExternalStore(addListener, () => focusedFooter?.height ?? 0);
}
