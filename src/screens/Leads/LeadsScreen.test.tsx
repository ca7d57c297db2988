import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeBackend } from '../../../dev/jest/FakeBackend';
import { createDeferred } from '../../../dev/jest/createDeferred';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildPage } from '../../../dev/jest/factories/pages';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton } from '../../../dev/jest/userActions';

function openLeads(handler) {
  return renderApp({ path: 'leads', backend: new FakeBackend().setHandler('GET /leads', handler) });
}

test('shows a loading state until the leads arrive', async () => {
  const response = createDeferred();
  await openLeads(() => response.promise);
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();

  response.resolve({ status: 200, body: buildPage([buildLead()]) });

  expect(await screen.findByText('Rakesh Sharma')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('shows the empty state when there are no leads', async () => {
  await openLeads(() => ({ status: 200, body: buildPage([]) }));

  expect(await screen.findByText('No leads yet, add your first inquiry')).toBeOnTheScreen();
});

test('shows the source of a lead without vehicle details', async () => {
  const lead = buildLead({ make: '', model: '', year: null, source: 'website' });

  await openLeads(() => ({ status: 200, body: buildPage([lead]) }));

  expect(await screen.findByText('Source: Website')).toBeOnTheScreen();
});

test('loads the leads on a retry after an error', async () => {
  const { backend } = await openLeads(() => buildErrorResponse(500, { code: 'internal_error' }));
  await screen.findByText('Couldn’t load leads');
  backend.setResponse('GET /leads', buildPage([buildLead()]));

  await pressButton('Try again');

  expect(await screen.findByText('Rakesh Sharma')).toBeOnTheScreen();
});

test('keeps the leads when a refetch fails', async () => {
  const { backend, platform } = await openLeads(() => ({ status: 200, body: buildPage([buildLead()]) }));
  await screen.findByText('Rakesh Sharma');
  backend.setError('GET /leads', 500, { code: 'internal_error' });

  await act(async () => platform.appLifecycle.emit(true));

  expect(await screen.findByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText('Rakesh Sharma')).toBeOnTheScreen();
});

test('appends the next page at the end of the list', async () => {
  const firstPage = buildPage([buildLead()], 'page-2');
  const secondPage = buildPage([buildLead({ customerName: 'Sita Devi' })]);

  await openLeads(({ params }) => ({
    status: 200,
    body: params.cursor === 'page-2' ? secondPage : firstPage,
  }));

  expect(await screen.findByText('Sita Devi')).toBeOnTheScreen();
  expect(screen.getByText('Rakesh Sharma')).toBeOnTheScreen();
});

test('loads a failed page on request', async () => {
  const firstPage = buildPage([buildLead()], 'page-2');
  const { backend } = await openLeads(({ params }) =>
    params.cursor ? null : { status: 200, body: firstPage },
  );
  await screen.findByText(/Couldn’t refresh/);
  backend.setResponse('GET /leads', buildPage([buildLead({ customerName: 'Sita Devi' })]));

  await pressButton('Load more');

  expect(await screen.findByText('Sita Devi')).toBeOnTheScreen();
  expect(screen.getByText('Rakesh Sharma')).toBeOnTheScreen();
});

test('does not describe a converted lead as awaiting contact', async () => {
  const lead = buildLead({ status: 'converted', resolvedAt: '2026-06-14T04:00:00Z', lastOutcome: null });

  await openLeads(() => ({ status: 200, body: buildPage([lead]) }));

  await screen.findByText('Rakesh Sharma');
  expect(screen.queryByText('No contact yet')).not.toBeOnTheScreen();
});
