import { type InteractionTarget, useInteractionSheet } from './useInteractionSheet';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useStableCallback } from '../../hooks/useStableCallback';

export type CallCustomer = (phone: string, target: InteractionTarget) => void;

/** Dials a customer, and opens Log interaction when the user returns. */
export function useCustomerCall() {
  const { openDialer } = useExternalApps();
  const { interactionSheet, openInteractionSheet } = useInteractionSheet();
  const callCustomer: CallCustomer = (phone, target) => openDialer(phone, () => openInteractionSheet(target));
  return { callCustomer: useStableCallback(callCustomer), interactionSheet };
}
