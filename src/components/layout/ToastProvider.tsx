import { type ReactNode, useEffect, useState } from 'react';
import Toast from 'react-native-toast-message';

import { ToastContext, type ToastMessage } from '../../hooks/useToast';
import { usePlatform } from '../../platform/PlatformContext';
import { ToastHost } from '../ui/ToastHost';

const VISIBILITY_MS = { success: 2500, info: 4000, error: 6000 };

export function ToastProvider({ children }: { children: ReactNode }) {
  const { screenReader } = usePlatform();
  const [message, setMessage] = useState<ToastMessage | null>(null);

  // Shown after the render, when a sheet that closed in the same event has unmounted its own host.
  useEffect(() => {
    if (message) {
      Toast.show({
        type: message.type,
        text1: message.text,
        visibilityTime: VISIBILITY_MS[message.type],
      });
      screenReader.announceText(message.text);
    }
  }, [message, screenReader]);

  return (
    <ToastContext value={setMessage}>
      {children}
      <ToastHost />
    </ToastContext>
  );
}
