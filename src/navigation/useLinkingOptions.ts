import type { LinkingOptions } from '@react-navigation/native';
import { useMemo } from 'react';

import { usePlatform } from '../platform/PlatformContext';
import type { RootStackParamList } from '../types/navigation';

const LINKING_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  // The tabs are placed under a linked screen, so that Back has a destination.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: 'home',
        Leads: 'leads',
        Vehicles: 'vehicles',
        Tasks: 'tasks',
        Dashboard: 'dashboard',
        More: 'more',
      },
    },
    Inbox: 'inbox',
    NotificationSettings: 'notification-settings',
    Materials: 'materials',
    MissingRecords: 'missing-records',
    LeadDetail: 'leads/:leadId',
    PickupBoard: 'pickup-board',
    PickupDetail: 'pickups/:pickupId',
    TaskDetail: 'tasks/:taskId',
    VehicleDetail: 'vehicles/:vehicleId',
  },
};

export function useLinkingOptions(): LinkingOptions<RootStackParamList> {
  const { deepLinks } = usePlatform();
  return useMemo(
    () => ({
      prefixes: ['scrapline://'],
      config: LINKING_CONFIG,
      getInitialURL: () => deepLinks.getInitialUrl(),
      subscribe: listener => deepLinks.subscribe(listener),
    }),
    [deepLinks],
  );
}
