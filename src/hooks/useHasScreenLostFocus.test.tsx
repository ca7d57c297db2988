import { act, screen } from '@testing-library/react-native';

import { buildMedia } from '../../dev/jest/factories/media';
import { buildEvidence } from '../../dev/jest/factories/stages';
import { buildTask } from '../../dev/jest/factories/tasks';
import { buildVehicle } from '../../dev/jest/factories/vehicles';
import { openLead, openTask, openVehicle } from '../../dev/jest/openScreens';
import { fillField, pressButton } from '../../dev/jest/userActions';

// Queries skip a covered screen, but on a phone its sheet is outside that screen's native view.
const INCLUDE_COVERED_SCREENS = { includeHiddenElements: true };

async function openTaskLink({ backend, platform }) {
  const task = buildTask({ title: 'Order gloves' });
  backend.setResponse(`GET /tasks/${task.id}`, task);
  await act(async () => platform.deepLinks.emit(`scrapline://tasks/${task.id}`));
  await screen.findByText(task.title, INCLUDE_COVERED_SCREENS);
}

test('hides a sheet when a link opens another screen', async () => {
  const testContext = await openLead();
  await pressButton('Log interaction');

  await openTaskLink(testContext);

  expect(screen.queryByLabelText('Note', INCLUDE_COVERED_SCREENS)).not.toBeOnTheScreen();
});

test('restores a sheet with its input when the user returns', async () => {
  const testContext = await openLead();
  await pressButton('Log interaction');
  await fillField('Note', 'Call after lunch');
  await openTaskLink(testContext);

  await pressButton('Back');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Call after lunch');
});

test('hides the media viewer when a link opens another screen', async () => {
  const evidence = [buildEvidence('collected', { media: [buildMedia()] })];
  const testContext = await openVehicle(buildVehicle({ evidence }));
  await pressButton('Photo 1, Vehicle photos');

  await openTaskLink(testContext);

  expect(screen.queryByTestId('gallery', INCLUDE_COVERED_SCREENS)).not.toBeOnTheScreen();
});

test('shows the discard confirmation of a covered form that a link removes', async () => {
  const testContext = await openTask();
  await fillField('Comment', 'Almost done');
  await openTaskLink(testContext);

  await act(async () => testContext.platform.deepLinks.emit('scrapline://more'));

  expect(await screen.findByText('Keep editing', INCLUDE_COVERED_SCREENS)).toBeOnTheScreen();
});
