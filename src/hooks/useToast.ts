import { createContext } from 'react';

import { useRequiredContext } from '../utils/useRequiredContext';

export interface ToastMessage {
  type: 'success' | 'info' | 'error';
  text: string;
}

export const ToastContext = createContext<((message: ToastMessage) => void) | null>(null);

export function useToast(): (message: ToastMessage) => void {
  return useRequiredContext(ToastContext, 'ToastContext');
}
