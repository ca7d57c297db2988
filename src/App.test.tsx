import { act, renderAsync, screen } from '@testing-library/react-native';
import { Platform, StatusBar } from 'react-native';

import { readUnsentWork } from './redux/sendQueue/storage';
import { FakeBackend } from '../dev/jest/FakeBackend';
import { createDeferred } from '../dev/jest/createDeferred';
import { buildLead } from '../dev/jest/factories/leads';
import { buildPage } from '../dev/jest/factories/pages';
import { buildHome } from '../dev/jest/factories/tasks';
import { buildProfile } from '../dev/jest/factories/users';
import { renderApp } from '../dev/jest/renderApp';
import { fillField, pressButton } from '../dev/jest/userActions';

const MINUTE_MS = 60_000;

/** Android remounts the root component in the same JavaScript runtime. */
async function recreateActivity({ App, platform }) {
  await act(async () => platform.appLifecycle.emit(false));
  await screen.unmountAsync();
  platform.appLifecycle.emit(true);
  await renderAsync(<App />);
}

async function queueLead(customerName) {
  await pressButton('Add lead');
  await fillField('Phone', '9876543210');
  await fillField('Name', customerName);
  await pressButton('Save lead');
  await screen.findByRole('button', { name: new RegExp(customerName) });
}

test('keeps a write queued after an activity recreation when an earlier request finishes', async () => {
  const backend = new FakeBackend().setResponse('GET /leads', buildPage([]));
  const profile = buildProfile();
  const app = await renderApp({ path: 'leads', profile, backend });
  await queueLead('Meena Iyer');
  const slowResponse = createDeferred();
  backend.setHandler('POST /leads', jest.fn().mockReturnValueOnce(slowResponse.promise));
  await act(async () => app.platform.connectivity.emit(true));
  await recreateActivity(app);
  await queueLead('Ravi Kumar');

  await act(async () => slowResponse.resolve({ status: 201, body: buildLead() }));

  const { items } = await readUnsentWork(app.platform.keyValueStorage, profile.id);
  expect(items).toMatchObject([{ write: { body: { customerName: 'Ravi Kumar' } } }]);
});

test('resumes polling Home after an activity recreation', async () => {
  const backend = new FakeBackend().setResponse('GET /home', buildHome());
  await recreateActivity(await renderApp({ backend }));
  await screen.findByText('You’re all caught up');
  const requestCount = backend.getRequests('GET /home').length;

  await act(() => jest.advanceTimersByTimeAsync(6 * MINUTE_MS));

  expect(backend.getRequests('GET /home')).toHaveLength(requestCount + 1);
});

describe('status bar', () => {
  afterEach(() => jest.restoreAllMocks());

  test('has light content on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await renderApp();

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  test('is not set from JavaScript on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await renderApp();

    expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull();
  });
});
