import { act, screen } from '@testing-library/react-native';

import { buildProfile } from '../../dev/jest/factories/users';
import { renderApp } from '../../dev/jest/renderApp';
import { pressButton, selectOption } from '../../dev/jest/userActions';

const TELECALLER = buildProfile();
const MANAGER = {
  ...TELECALLER,
  role: 'manager',
  permissions: {
    ...TELECALLER.permissions,
    canExportRecords: true,
    canImportLeads: true,
    canViewTeamTasks: true,
  },
};

function demoteUser({ backend, platform }) {
  backend.setResponse('GET /me', TELECALLER);
  return act(async () => platform.appLifecycle.emit(true));
}

test.each(['Import leads', 'Vehicle register'])('a demotion closes %s', async title => {
  const testContext = await renderApp({ path: 'more', profile: MANAGER });
  await pressButton(new RegExp(title));
  await screen.findByRole('heading', { name: title });

  await demoteUser(testContext);

  expect(await screen.findByRole('tab', { name: 'More' })).toBeSelected();
  expect(screen.queryByText(title)).toBeNull();
});

test('a demotion replaces the Team view of Tasks with Mine', async () => {
  const testContext = await renderApp({ path: 'tasks', profile: MANAGER });
  await selectOption('Team');

  await demoteUser(testContext);

  expect(await screen.findByRole('radio', { name: 'Mine', checked: true })).toBeOnTheScreen();
});
