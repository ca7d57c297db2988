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

async function selectGrouping(label) {
  await pressButton(/^Group by/);
  await selectOption(label);
}

async function selectWebsiteFilter() {
  await pressButton('Add filters');
  await pressButton('Source: Any source');
  await selectOption('Website');
}

test('runs the selected metrics, preset, grouping and filter', async () => {
  const { user, backend } = await openBuilder();
  await pressButton('Yard');
  await user.press(screen.getByRole('checkbox', { name: 'Stage moves' }));
  await selectOption('Last month');
  await selectGrouping('Day');
  await selectWebsiteFilter();

  await pressButton('Show report');

  expect(backend.getRequests('POST /reports/run')[0]?.body).toEqual({
    metrics: ['leads_added', 'stage_moves'],
    ...MAY,
    groupBy: 'day',
    filters: { source: 'website' },
  });
});

test('starts with the metrics of one subject and without the filters', async () => {
  await openBuilder();

  expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  expect(screen.queryByLabelText('Owner: Anyone')).toBeNull();
});

test('a collapsed subject names its selected metrics', async () => {
  await openBuilder();

  await pressButton('Leads');

  expect(screen.getByRole('button', { name: /Leads added/, expanded: false })).toBeOnTheScreen();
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

test('disables the grouping that a selected metric does not support', async () => {
  await openBuilder();

  await pressButton('Group by: Source');

  expect(screen.getByRole('radio', { name: 'Stage' })).toBeDisabled();
  expect(screen.getByText('Leads added can’t be split by stage.')).toBeOnTheScreen();
});

test('replaces the filter that a selected metric does not support with the reason', async () => {
  await openBuilder();

  await pressButton('Add filters');

  expect(screen.queryByLabelText('Stage: Any stage')).toBeNull();
  expect(screen.getByText('Leads added can’t be split by stage.')).toBeOnTheScreen();
});

test('enables a metric when the grouping supports it', async () => {
  await openBuilder();
  await pressButton('Tasks');
  expect(screen.getByRole('checkbox', { name: 'Tasks on time' })).toBeDisabled();

  await selectGrouping('Day');

  expect(screen.getByRole('checkbox', { name: 'Tasks on time' })).toBeEnabled();
});

test('disables a metric that a filter does not apply to', async () => {
  await openBuilder();
  await pressButton('Tasks');
  await selectGrouping('Day');

  await selectWebsiteFilter();

  expect(screen.getByRole('checkbox', { name: 'Tasks on time' })).toBeDisabled();
});

test('rejects a range that is too long for the grouping', async () => {
  const { backend } = await openBuilder();
  await selectGrouping('Day');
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
