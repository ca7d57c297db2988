import type { SavedReportDetail, StaffPerformance } from '../../../src/services/generated/api';
import {
  addSteps,
  buildQueryScenes,
  EMPTY_ARRAY,
  EMPTY_PAGE,
  type FeatureScenes,
  overrideResponse,
  type Scene,
} from '../scene';
import { expectText, fillField, pressButton, selectOption, type Step, toggleCheckbox } from '../steps';

const dashboard: Scene = { role: 'manager', path: '/dashboard' };
// The charts under a covered dashboard would be rendered again for each variant.
const coveredDashboard = overrideResponse(dashboard, '/dashboard', 'pending');
const staff = addSteps(coveredDashboard, pressButton('dashboard.staff.title'));
const weightRecords = addSteps(dashboard, pressButton('reports.metrics.weight_received'));
const list = addSteps(coveredDashboard, pressButton('reports.list.title'));
const longList: Scene = { ...list, role: 'admin' };
const menuSheet = addSteps(list, pressButton('reports.list.actions'));
const builder = addSteps(list, pressButton('reports.list.add'));
const filters = addSteps(builder, pressButton('reports.builder.addFilters'));
const unsaved = addSteps(builder, pressButton('reports.builder.submit'));
const saveSheet = addSteps(unsaved, pressButton('reports.save.title'));

function openReport(name: RegExp): Step {
  return app => app.getByText(name).tap();
}

const result = addSteps(list, openReport(/^Leads by source/));

const NO_COMPARISON = { value: null, previousValue: null };
const EMPTY_WEEKS = [
  { week: { startDate: '2026-06-01', endDate: '2026-06-07' }, vehicleCount: 0 },
  { week: { startDate: '2026-06-08', endDate: '2026-06-14' }, vehicleCount: 0 },
  { week: { startDate: '2026-06-15', endDate: '2026-06-21' }, vehicleCount: 0 },
];

const UNUSED_ID = '00000000-0000-4000-8000-000000000001';
const DELETED_DEPARTMENT_REPORT: SavedReportDetail = {
  id: UNUSED_ID,
  ownerId: UNUSED_ID,
  name: 'Leads by source',
  metrics: ['leads_added'],
  startDate: '2026-05-01',
  endDate: '2026-05-31',
  filters: { departmentId: UNUSED_ID },
  groupBy: 'source',
  createdAt: '2026-06-01T10:00:00+05:30',
};
const FORMER_EMPLOYEE: StaffPerformance = {
  user: {
    id: UNUSED_ID,
    name: 'Venkatanarasimha Subramaniam',
    role: 'telecaller',
    department: null,
    active: false,
  },
  onTimeShare: 0.6,
  onTimeTaskCount: 3,
  dueTaskCount: 5,
  stageMoveCount: 0,
  interactionCount: 41,
  conversionCount: 7,
};

export const reports = {
  Dashboard: {
    ...buildQueryScenes(dashboard, '/dashboard'),
    noActivity: overrideResponse(dashboard, '/dashboard', {
      patch: {
        addedLeadCount: 0,
        overdueVehicleCount: 0,
        conversionRate: NO_COMPARISON,
        daysToCertificate: NO_COMPARISON,
        overdueTasks: [],
        closedPerWeek: EMPTY_WEEKS,
      },
    }),
    long: overrideResponse(dashboard, '/dashboard', {
      patch: {
        openLeadCount: 1284,
        addedLeadCount: 1240,
        inProcessVehicleCount: 312,
        overdueVehicleCount: 48,
      },
    }),
    touchedWeek: addSteps(dashboard, app => app.page.getByRole('slider').tap()),
    rangeSheet: addSteps(dashboard, selectOption('reports.range.custom')),
  },
  StaffPerformance: {
    ...buildQueryScenes(staff, '/staff-performance'),
    empty: overrideResponse(staff, '/staff-performance', EMPTY_ARRAY),
    formerEmployee: overrideResponse(staff, '/staff-performance', { status: 200, body: [FORMER_EMPLOYEE] }),
  },
  FigureRecords: {
    ...buildQueryScenes(weightRecords, '/reports/records'),
    empty: overrideResponse(weightRecords, '/reports/records', {
      patch: { items: [], nextCursor: null, total: 0 },
    }),
    leads: addSteps(dashboard, pressButton('dashboard.conversion')),
    tasks: addSteps(staff, pressButton('dashboard.staff.onTime')),
  },
  SavedReports: {
    ...buildQueryScenes(list, '/saved-reports'),
    empty: overrideResponse(list, '/saved-reports', EMPTY_PAGE),
    long: longList,
    menuSheet,
    renameSheet: addSteps(menuSheet, pressButton('reports.list.rename')),
    deleteSheet: addSteps(menuSheet, pressButton('common.delete')),
  },
  ReportBuilder: {
    ...buildQueryScenes(builder, '/reports/options'),
    invalid: addSteps(
      builder,
      toggleCheckbox('reports.metrics.leads_added'),
      pressButton('reports.builder.submit'),
      expectText('reports.builder.metricRequired'),
    ),
    savedReport: addSteps(menuSheet, pressButton('common.edit')),
    subjects: addSteps(builder, pressButton('reports.subjects.yard'), pressButton('reports.subjects.leads')),
    groupingSheet: addSteps(builder, pressButton('reports.builder.groupBy')),
    ownerSheet: addSteps(filters, pressButton('reports.groupings.owner')),
    departmentSheet: addSteps(filters, pressButton('reports.groupings.department')),
    sourceSheet: addSteps(filters, pressButton('reports.groupings.source')),
  },
  ReportResult: {
    ...buildQueryScenes(result, '/reports/run'),
    empty: overrideResponse(result, '/reports/run', { patch: { isEmpty: true } }),
    deletedDepartment: overrideResponse(result, '/saved-reports', {
      patch: { items: [DELETED_DEPARTMENT_REPORT] },
    }),
    timeSeries: addSteps(list, openReport(/^Weekly yard output/)),
    byOwner: addSteps(list, openReport(/^Pickups by agent/)),
    long: addSteps(longList, openReport(/^Every metric/)),
    unsaved,
    saveSheet,
    saveChangesSheet: addSteps(
      result,
      pressButton('common.edit'),
      selectOption('reports.range.presets.thisMonth'),
      pressButton('reports.builder.submit'),
      pressButton('common.saveChanges'),
    ),
    saveSheetInvalid: addSteps(saveSheet, fillField('reports.save.name', ''), pressButton('common.save')),
  },
} satisfies FeatureScenes;
