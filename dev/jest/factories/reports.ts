import { v4 as generateUuid } from 'uuid';

import { buildProfile } from './users';
import type {
  Dashboard,
  DateRange,
  FigureRecord,
  FigureRecordPage,
  ReportOptions,
  ReportResult,
  SavedReportDetail,
  StaffPerformance,
  UserProfile,
} from '../../../src/services/generated/api';

export const JUNE: DateRange = { startDate: '2026-06-01', endDate: '2026-06-30' };
export const MAY: DateRange = { startDate: '2026-05-01', endDate: '2026-05-31' };

export function buildReportViewer(): UserProfile {
  const profile = buildProfile({ role: 'manager' });
  return {
    ...profile,
    permissions: { ...profile.permissions, canViewReports: true, canViewTeamTasks: true },
  };
}

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    range: JUNE,
    previousRange: MAY,
    openLeadCount: 128,
    addedLeadCount: 19,
    conversionRate: { value: 0.75, previousValue: 0.63 },
    daysToCertificate: { value: 5.2, previousValue: 6 },
    amountPaidPaise: { value: 64_250_000, previousValue: 50_000_000 },
    weightReceivedKg: { value: 24_340, previousValue: 20_000 },
    inProcessVehicleCount: 6,
    overdueVehicleCount: 3,
    vehiclesByStage: [{ stage: 'collected', vehicleCount: 6 }],
    closedPerWeek: [
      { week: { startDate: '2026-06-08', endDate: '2026-06-14' }, vehicleCount: 0 },
      { week: { startDate: '2026-06-15', endDate: '2026-06-21' }, vehicleCount: 4 },
    ],
    overdueTasks: [],
    ...overrides,
  };
}

export function buildStaffPerformance(overrides: Partial<StaffPerformance> = {}): StaffPerformance {
  return {
    user: buildProfile(),
    onTimeShare: 0.9,
    onTimeTaskCount: 18,
    dueTaskCount: 20,
    stageMoveCount: 0,
    interactionCount: 41,
    conversionCount: 7,
    ...overrides,
  };
}

/** Returns a page with one record that has `fields`. */
export function buildFigureRecordPage(
  fields: Partial<FigureRecord> = {},
  overrides: Partial<FigureRecordPage> = {},
): FigureRecordPage {
  const record = { id: generateUuid(), occurredAt: '2026-06-10T10:00:00+05:30', userName: 'Priya Nair' };
  return { items: [{ ...record, ...fields }], nextCursor: null, unit: 'items', total: 1, ...overrides };
}

export function buildReportOptions(): ReportOptions {
  return {
    groupings: [
      { grouping: 'source', metrics: ['leads_added', 'stage_moves'], maxRangeDays: 400 },
      { grouping: 'stage', metrics: ['stage_moves'], maxRangeDays: 400 },
      { grouping: 'department', metrics: ['leads_added', 'stage_moves', 'on_time_share'], maxRangeDays: 400 },
      { grouping: 'day', metrics: ['leads_added', 'stage_moves', 'on_time_share'], maxRangeDays: 40 },
    ],
    maxRangeDays: 400,
  };
}

export function buildReportResult(overrides: Partial<ReportResult> = {}): ReportResult {
  return {
    groups: [{ source: 'call' }, { source: 'walk_in' }],
    columns: [
      { metric: 'leads_added', unit: 'items', values: [1420, 7], total: 1427 },
      { metric: 'conversion_rate', unit: 'ratio', values: [0.58, null], total: 0.58 },
    ],
    isEmpty: false,
    ownerName: null,
    departmentName: null,
    ...overrides,
  };
}

export function buildSavedReport(overrides: Partial<SavedReportDetail> = {}): SavedReportDetail {
  return {
    id: generateUuid(),
    ownerId: generateUuid(),
    name: 'Leads by source',
    metrics: ['leads_added'],
    ...MAY,
    filters: {},
    groupBy: 'source',
    createdAt: '2026-06-01T10:00:00+05:30',
    ...overrides,
  };
}
