import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/jest/factories/accounts';
import { MAY } from '../../../dev/jest/factories/reports';
import { createReportsBackend, renderSavedReports } from '../../../dev/jest/renderReports';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

async function openBuilder() {
  const testContext = await renderSavedReports(
    createReportsBackend().setResponse('GET /users', [buildAccount({ name: 'Imran Khan' })]),
  );
  await testContext.user.press(await screen.findByLabelText('New report'));
  await screen.findByText('Metrics');
  return testContext;
}

async function selectWebsiteFilter() {
  await pressButton('Source: Any source');
  await selectOption('Website');
}

test('runs the selected metrics, preset, grouping and filter', async () => {
  const { user, backend } = await openBuilder();
  await user.press(screen.getByRole('checkbox', { name: 'Stage moves' }));
  await selectOption('Last month');
  await selectOption('Day');
  await selectWebsiteFilter();

  await pressButton('Show report');

  expect(backend.getRequests('POST /reports/run')[0]?.body).toEqual({
    metrics: ['leads_added', 'stage_moves'],
    ...MAY,
    groupBy: 'day',
    filters: { source: 'website' },
  });
});

test('Anyone removes only the owner filter', async () => {
  await openBuilder();
  await selectWebsiteFilter();
  await pressButton('Owner: Anyone');
  await selectOption(/Imran Khan/);

  await pressButton('Owner: Imran Khan');
  await selectOption('Anyone');

  expect(screen.getByLabelText('Owner: Anyone')).toBeOnTheScreen();
  expect(screen.getByLabelText('Source: Website')).toBeOnTheScreen();
});

test('disables the grouping and the filter that a selected metric does not support', async () => {
  await openBuilder();

  expect(screen.getByRole('radio', { name: 'Stage' })).toBeDisabled();
  expect(screen.queryByLabelText('Stage: Any stage')).toBeNull();
  expect(screen.getAllByText('Leads added can’t be split by stage.')).toHaveLength(2);
});

test('enables a metric when the grouping supports it', async () => {
  await openBuilder();
  expect(screen.getByRole('checkbox', { name: 'Tasks on time' })).toBeDisabled();

  await selectOption('Day');

  expect(screen.getByRole('checkbox', { name: 'Tasks on time' })).toBeEnabled();
});

test('disables a metric that a filter does not apply to', async () => {
  await openBuilder();
  await selectOption('Day');

  await selectWebsiteFilter();

  expect(screen.getByRole('checkbox', { name: 'Tasks on time' })).toBeDisabled();
});

test('rejects a range that is too long for the grouping', async () => {
  const { backend } = await openBuilder();
  await selectOption('Day');
  await selectOption('This financial year');
  expect(screen.getByText('Grouping by day needs a period of at most 40 days.')).toBeOnTheScreen();

  await pressButton('Show report');

  expect(backend.getRequests('POST /reports/run')).toEqual([]);
});

test('rejects a report without a metric', async () => {
  const { user, backend } = await openBuilder();
  await user.press(screen.getByRole('checkbox', { name: 'Leads added' }));
  expect(screen.getByText('Choose at least one metric')).toBeOnTheScreen();

  await pressButton('Show report');

  expect(backend.getRequests('POST /reports/run')).toEqual([]);
});
