import { screen } from '@testing-library/react-native';

import { FakeBackend } from './FakeBackend';
import {
  buildDashboard,
  buildFigureRecordPage,
  buildReportOptions,
  buildReportResult,
  buildReportViewer,
  buildSavedReport,
} from './factories/reports';
import { renderApp } from './renderApp';

export function createReportsBackend(savedReports = [buildSavedReport()]): FakeBackend {
  return new FakeBackend()
    .setResponse('GET /dashboard', buildDashboard())
    .setResponse('GET /reports/options', buildReportOptions())
    .setResponse('GET /reports/records', buildFigureRecordPage({}, { items: [], total: 0 }))
    .setResponse('POST /reports/run', buildReportResult())
    .setResponse('GET /saved-reports', { items: savedReports, nextCursor: null });
}

export function renderDashboard(backend = createReportsBackend()) {
  return renderApp({ path: 'dashboard', profile: buildReportViewer(), backend });
}

export async function renderSavedReports(backend = createReportsBackend()) {
  const testContext = await renderDashboard(backend);
  await testContext.user.press(await screen.findByLabelText('Reports'));
  return testContext;
}
