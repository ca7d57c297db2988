import { screen } from '@testing-library/react-native';

import { buildUserReference } from '../../../dev/jest/factories/users';
import { openPickup } from '../../../dev/jest/openScreens';
import { pickDate, pressButton, selectOption } from '../../../dev/jest/userActions';

const OTHER_AGENT = { ...buildUserReference('Vikram Singh'), pickupCount: 0 };

async function openEditForm() {
  const { backend, pickup } = await openPickup();
  backend.setResponse('GET /pickups/agents', [{ ...pickup.agent, pickupCount: 1 }, OTHER_AGENT]);
  await pressButton('Reschedule or reassign');
  return { backend, pickup };
}

test('sends the new date, slot and agent without the unchanged address', async () => {
  const { backend, pickup } = await openEditForm();
  backend.setResponse(`PATCH /pickups/${pickup.id}`, pickup);

  await pickDate('Date', '2026-06-18T00:10');
  await selectOption('3–6 pm');
  await selectOption(/Vikram Singh/);
  await pressButton('Save changes');

  await screen.findByText('Pickup updated');
  expect(backend.getBodies(`PATCH /pickups/${pickup.id}`)).toEqual([
    { date: '2026-06-18', slot: 'evening', agentId: OTHER_AGENT.id },
  ]);
});

test('keeps the form when the agent is no longer available', async () => {
  const { backend, pickup } = await openEditForm();
  backend.setError(`PATCH /pickups/${pickup.id}`, 422, { code: 'user_unavailable' });

  await selectOption(/Vikram Singh/);
  await pressButton('Save changes');

  // The toast and the field both name the cause.
  expect(await screen.findAllByText(/That person can no longer be given this work/)).toHaveLength(2);
  expect(screen.getByRole('radio', { name: /Vikram Singh/ })).toBeChecked();
});

test('sends the original agent again after a lost response to a reassignment', async () => {
  const { backend, pickup } = await openEditForm();
  await selectOption(/Vikram Singh/);
  await pressButton('Save changes');

  await selectOption(new RegExp(pickup.agent.name));
  await pressButton('Save changes');

  expect(backend.getBodies(`PATCH /pickups/${pickup.id}`)).toEqual([
    { agentId: OTHER_AGENT.id },
    { agentId: pickup.agent.id },
  ]);
});
