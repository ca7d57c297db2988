import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ParseKeys } from 'i18next';

import type {
  CertificateKind,
  CodePurpose,
  DateRange,
  Figure,
  Home,
  LeadSort,
  LeadSource,
  LeadStatus,
  LeadSubject,
  Material,
  MaterialEntryKind,
  MediaCategory,
  MissingRecord,
  PickupChanges,
  RelatedType,
  ReportDefinition,
  SavedReportDetail,
  Stage,
  TaskStatus,
  TaskView,
  UserReference,
} from '../services/generated/api';

export type LeadListFilters = {
  status?: LeadStatus | 'open';
  source?: LeadSource;
  ownerId?: string;
  noContactDays?: number;
  sort?: LeadSort;
};
export type LeadSelectionFilters = LeadListFilters & { search: string };
/** The values that Add another vehicle copies into the lead form. */
export type CustomerValues = {
  customerName: string;
  phone: string;
  secondPhone: string;
  address: string;
  source: LeadSource;
};
export type VehicleListFilter = Stage | 'inProcess' | 'overdue' | 'unpaid' | 'held' | 'cancelled' | undefined;
export type StageFormMode = 'advance' | 'correction';
export type TaskListFilters = {
  view?: TaskView;
  status?: TaskStatus;
  overdue?: boolean;
  assigneeId?: string;
};
export type TaskRelation = { relatedType: RelatedType; relatedId: string; subject: LeadSubject };
/** What the user has chosen on the pickup board. */
export type BoardSelection = Pick<PickupChanges, 'date' | 'slot' | 'agentId'>;
export type HomeSectionName = Home['sectionOrder'][number];
export type VehicleReference = { id: string; registrationNumber: string | null };
export type PeriodPreset =
  'thisWeek' | 'thisMonth' | 'thisQuarter' | 'thisFinancialYear' | 'lastFinancialYear';
export type PeriodSelection = PeriodPreset | DateRange;
/** `savedReport` is the stored version of `definition`, which may have been edited since. */
type ReportParams = { definition: ReportDefinition; savedReport?: SavedReportDetail };

/** A form's values as JSON, with each `Date` in `timesMs`. */
export type StoredFormValues = { fields: Record<string, unknown>; timesMs: Record<string, number> };
type RecoveredFile = { id: string; category: MediaCategory; kind: 'photo' | 'video'; fileName: string };
/** `recoveredForm` is set if Android destroyed the form while its camera or gallery was open. */
type FileFormParams = { recoveredForm?: { values: StoredFormValues; attachment?: RecoveredFile } };
type FileFormName = 'Certificate' | 'EditQueueItem' | 'MaterialEntryForm' | 'MissingRecordForm';
/** The route of a form with a `FileField`. */
export type FileFormRoute = { name: FileFormName; params: RootStackParamList[FileFormName] };

export type TabParamList = {
  Home: undefined;
  Leads: LeadListFilters | undefined;
  Vehicles: { filter?: VehicleListFilter } | undefined;
  Tasks: TaskListFilters | undefined;
  Dashboard: undefined;
  More: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  ForgotPassword: { email: string };
  RedeemCode: { purpose: CodePurpose; mailedTo?: string };

  Profile: undefined;
  ChangePassword: undefined;
  Users: undefined;
  InviteUser: undefined;
  EditUser: { userId: string };
  UserDetail: { userId: string };
  Departments: undefined;
  FollowUpRules: undefined;

  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  Inbox: undefined;
  NotificationSettings: undefined;
  SendQueue: undefined;
  EditQueueItem: { itemId: string } & FileFormParams;

  Search: undefined;
  SelectLeads: LeadSelectionFilters;
  Rates: undefined;
  NewLead: { phone?: string; customer?: CustomerValues } | undefined;
  EditLead: { leadId: string };
  LeadDetail: { leadId: string };
  LeadImport: undefined;

  StaffPerformance: { periodSelection: PeriodSelection };
  FigureRecords: { figure: Figure; range: DateRange; user?: UserReference };
  SavedReports: undefined;
  ReportBuilder: ReportParams | undefined;
  ReportResult: ReportParams;

  PickupBoard: { showsUnbooked: boolean } | undefined;
  BookPickup: { vehicleId: string; boardSelection?: BoardSelection };
  EditPickup: { pickupId: string };
  PickupDetail: { pickupId: string };

  VehicleDetail: { vehicleId: string };
  IdentityCorrection: { vehicleId: string };
  VehicleHistory: { vehicleId: string };
  Payments: { vehicleId: string };
  VehicleRegister: undefined;
  StageForm: { vehicleId: string; stage: Stage; mode: StageFormMode };

  Papers: { leadId: string };
  Certificate: { vehicleId: string; certificateKind: CertificateKind } & FileFormParams;
  MissingRecords: undefined;
  MissingRecordForm: { vehicleId: string; missingRecord: MissingRecord } & FileFormParams;

  Materials: undefined;
  MassFlow: { range: DateRange };
  MaterialEntries: { range?: DateRange; material?: Material; vehicle?: VehicleReference };
  MaterialEntryForm: { kind: MaterialEntryKind; vehicle?: VehicleReference } & FileFormParams;

  HomeSection: {
    section: Exclude<HomeSectionName, 'tasks'>;
    titleKey: Extract<ParseKeys, `home.titles.${string}`>;
  };
  NewTask: TaskRelation | undefined;
  EditTask: { taskId: string };
  TaskDetail: { taskId: string };
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
