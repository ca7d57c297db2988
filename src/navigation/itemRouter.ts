import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import type { RootStackParamList } from '../types/navigation';

const ITEM_SCREENS: (keyof RootStackParamList)[] = [
  'LeadDetail',
  'PickupDetail',
  'TaskDetail',
  'VehicleDetail',
];

function resolveActionType({ routes, index }: NavigationState, { type, payload }: NavigationAction): string {
  const { name, params } = (payload ?? {}) as { name: keyof RootStackParamList; params?: object };
  const currentRoute = routes[index];
  if (!['NAVIGATE', 'PUSH'].includes(type) || !ITEM_SCREENS.includes(name) || currentRoute?.name !== name) {
    return type;
  }
  return shallowEqual(params, currentRoute.params) ? 'NAVIGATE' : 'PUSH';
}

/**
 * Pushes a screen for another item, and none for the current item, which a double tap would push twice.
 * `getId` also reorders the stack, after which react-native-screens can leave a screen unresponsive.
 */
export function createItemRouter<State extends NavigationState, Action extends NavigationAction>(
  stackRouter: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      stackRouter.getStateForAction(state, { ...action, type: resolveActionType(state, action) }, options),
  };
}
