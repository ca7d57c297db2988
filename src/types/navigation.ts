import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LeadSource, LeadStatus, Stage } from '../services/generated/api';

export type LeadListFilters = { status?: LeadStatus; source?: LeadSource; ownerId?: string };
export type VehicleListFilter = Stage | 'overdue' | undefined;
export type StageFormMode = 'advance' | 'correction';

export type TabParamList = {
  Leads: LeadListFilters | undefined;
  Vehicles: { filter?: VehicleListFilter } | undefined;
  More: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;

  Profile: undefined;
  Users: undefined;
  Departments: undefined;
  FollowUpRules: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  NewLead: undefined;
  EditLead: { leadId: string };
  LeadDetail: { leadId: string };

  BookPickup: { vehicleId: string };
  EditPickup: { pickupId: string };
  PickupDetail: { pickupId: string };

  VehicleDetail: { vehicleId: string };
  VehicleHistory: { vehicleId: string };
  StageForm: { vehicleId: string; stage: Stage; mode: StageFormMode };
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
