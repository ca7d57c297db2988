/** Sends each toast to the topmost `ToastHost`, so that no sheet covers it. */

import type { ToastShowParams } from 'react-native-toast-message';

type ToastHandler = (params: ToastShowParams) => void;

export interface ToastAction {
  label: string;
  onPress(): void;
}

const ACTION_VISIBILITY_MS = 6000;

let handlerStack: ToastHandler[] = [];
let visibleToast: { params: ToastShowParams; handler: ToastHandler } | undefined;

export function routeToast(params: ToastShowParams): void {
  const handler = handlerStack.at(-1);
  visibleToast = handler && { params, handler };
  handler?.({
    ...params,
    onHide() {
      if (visibleToast?.params === params) {
        visibleToast = undefined;
      }
    },
  });
}

/** Adds a button to the visible toast, and prolongs it. The action must be reachable elsewhere too. */
export function addToastAction(action: ToastAction): void {
  if (visibleToast) {
    routeToast({ ...visibleToast.params, props: { action }, visibilityTime: ACTION_VISIBILITY_MS });
  }
}

/** Returns a function that unregisters the host, and passes its visible toast to the next one. */
export function registerToastHost(handler: ToastHandler): () => void {
  handlerStack.push(handler);
  return () => {
    handlerStack = handlerStack.filter(otherHandler => otherHandler !== handler);
    if (visibleToast?.handler === handler) {
      routeToast(visibleToast.params);
    }
  };
}
