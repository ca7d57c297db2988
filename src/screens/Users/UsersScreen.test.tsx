import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildAccount, buildAdminProfile } from '../../../dev/jest/factories/accounts';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';

const agent = buildAccount({ name: 'Imran Khan', phone: '+919876543210' });
const otherAgent = buildAccount({ name: 'Deepak Verma' });
const formerAgent = buildAccount({ name: 'Gopal Das', active: false, status: 'inactive' });
const yardOperator = buildAccount({ name: 'सीता देवी', role: 'yard' });

async function openUsers(backend = new FakeBackend()) {
  backend
    .setResponse('GET /accounts', [agent, otherAgent, formerAgent, yardOperator])
    .setResponse(`GET /accounts/${agent.id}`, agent)
    .setResponse(`GET /accounts/${agent.id}/open-work`, { leadCount: 0, taskCount: 0, pickupCount: 2 })
    .setResponse('GET /departments', []);
  const testContext = await renderApp({ path: 'more', profile: buildAdminProfile(), backend });
  await pressButton('Users');
  await screen.findByText('Imran Khan');
  return testContext;
}

async function submitInvitation() {
  await pressButton('Invite user');
  await fillField('Name', 'Ravi Kumar');
  await fillField('Email', 'ravi@example.com');
  await selectOption('Manager');
  await pressButton('Create invite');
}

test.each([
  ['khan IMRAN', 'Imran Khan'],
  ['98765 43210', 'Imran Khan'],
  ['सीता', 'सीता देवी'],
  ['yard', 'सीता देवी'],
])('searching for "%s" finds %s', async (searchText, expectedName) => {
  const { user } = await openUsers();

  await user.paste(screen.getByRole('searchbox'), searchText);

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
  expect(screen.queryByText('Deepak Verma')).not.toBeOnTheScreen();
});

test('the admin can share a code whose mail failed', async () => {
  const delivery = {
    code: 'KQWD-HTBN-XRFM',
    purpose: 'invitation',
    expiresAt: '2026-06-22T04:30:00Z',
    mailStatus: 'failed',
    account: buildAccount(),
  };
  const { platform } = await openUsers(new FakeBackend().setResponse('POST /accounts', delivery));
  await submitInvitation();

  await pressButton('Share code');

  expect(screen.getByText(/The email couldn’t be sent/)).toBeOnTheScreen();
  expect(platform.textSharing.shareText).toHaveBeenCalledWith(expect.stringContaining('KQWD-HTBN-XRFM'));
});

test('an email that is in use keeps the invitation form', async () => {
  await openUsers(new FakeBackend().setError('POST /accounts', 409, { code: 'email_in_use' }));

  await submitInvitation();

  expect(await screen.findByRole('alert', { name: /already has this email/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi Kumar');
});

test('only other active agents are offered the pickups', async () => {
  const { user } = await openUsers();
  await user.press(screen.getByText('Imran Khan'));
  await pressButton('Deactivate');

  await pressButton(/^Give 2 pickups to/);

  expect(screen.getByRole('radio')).toHaveTextContent(/Deepak Verma/);
});

test('Reassign work sends who takes the pickups', async () => {
  const route = `POST /accounts/${agent.id}/reassign-work` as const;
  const { user, backend } = await openUsers(new FakeBackend().setResponse(route, ''));
  await user.press(screen.getByText('Imran Khan'));
  await pressButton('Reassign work');

  await pressButton(/^Give 2 pickups to/);
  await selectOption(/Deepak Verma/);
  await user.press(screen.getAllByRole('button', { name: 'Reassign work' }).at(-1)!);

  await screen.findByText('Work reassigned');
  expect(backend.getRequests(route)).toMatchObject([
    { body: { successorId: null, pickupAgentId: otherAgent.id } },
  ]);
});

test('changing the role of an agent sends who takes the pickups', async () => {
  const { user, backend } = await openUsers(
    new FakeBackend().setResponse(`PATCH /accounts/${agent.id}`, agent),
  );
  await user.press(screen.getByText('Imran Khan'));
  await pressButton('Edit user');

  await selectOption('Manager');
  await pressButton(/^Give 2 pickups to/);
  await selectOption(/Deepak Verma/);
  await pressButton('Save changes');

  await screen.findByText('User saved');
  expect(backend.getRequests(`PATCH /accounts/${agent.id}`)).toMatchObject([
    { body: { role: 'manager', pickupAgentId: otherAgent.id } },
  ]);
});

test('editing a name does not send the role', async () => {
  const { user, backend } = await openUsers(
    new FakeBackend().setResponse(`PATCH /accounts/${agent.id}`, agent),
  );
  await user.press(screen.getByText('Imran Khan'));
  await pressButton('Edit user');

  await fillField('Name', 'Imran A. Khan');
  await pressButton('Save changes');

  expect(backend.getBodies(`PATCH /accounts/${agent.id}`)).toEqual([{ name: 'Imran A. Khan' }]);
});

test('an invitation is retried with the same id', async () => {
  const { backend } = await openUsers();
  await submitInvitation();

  await pressButton('Create invite');

  const [lostBody, retriedBody] = backend.getBodies('POST /accounts');
  expect(retriedBody).toEqual({ ...lostBody, id: expect.stringMatching(lostBody.id) });
});
