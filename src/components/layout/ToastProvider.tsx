import { type ReactNode, useCallback } from 'react';

import { ToastContext, type ToastMessage } from '../../hooks/useToast';
import { usePlatform } from '../../platform/PlatformContext';
import { ToastHost } from '../ui/ToastHost';
import { routeToast } from '../ui/toastRouting';

const VISIBILITY_MS = { success: 2500, info: 4000, error: 6000 };

export function ToastProvider({ children }: { children: ReactNode }) {
  const { screenReader } = usePlatform();
  const showToast = useCallback(
    ({ type, text }: ToastMessage) => {
      routeToast({ type, text1: text, visibilityTime: VISIBILITY_MS[type] });
      screenReader.announceText(text);
    },
    [screenReader],
  );

  return (
    <ToastContext value={showToast}>
      {children}
      <ToastHost position="bottom" />
    </ToastContext>
  );
}
