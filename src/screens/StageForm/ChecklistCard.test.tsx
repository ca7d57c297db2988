import { screen, within } from '@testing-library/react-native';

import { buildStageDefinition } from '../../../dev/jest/factories/stages';
import { buildLeadSubject } from '../../../dev/jest/factories/vehicles';
import { openStageForm } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

const DEPOLLUTION = buildStageDefinition('depolluted', {
  checklist: {
    answers: ['removed', 'not_applicable'],
    requiredItems: ['fuel', 'oil'],
    optionalItems: ['airbags'],
  },
});
const DISMANTLING = buildStageDefinition('dismantled', {
  checklist: { answers: ['recycled'], requiredItems: [], optionalItems: ['body_steel', 'glass'] },
});

function answerItem(user, itemLabel, answerLabel) {
  return user.press(within(screen.getByLabelText(itemLabel)).getByRole('radio', { name: answerLabel }));
}

test('preselects no answer', async () => {
  await openStageForm(DEPOLLUTION);

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(6);
});

test('removes an item from the error when it is answered', async () => {
  const { user } = await openStageForm(DEPOLLUTION);
  await pressButton('Mark as depolluted');
  await screen.findByText('Still to mark: Fuel, Oil');

  await answerItem(user, 'Fuel', 'Removed');

  expect(await screen.findByText('Still to mark: Oil')).toBeOnTheScreen();
});

test('sends the answers without the unanswered optional items', async () => {
  const { backend, moveRoute, user } = await openStageForm(DEPOLLUTION);

  await answerItem(user, 'Fuel', 'Removed');
  await answerItem(user, 'Oil', 'Not applicable');
  await pressButton('Mark as depolluted');

  await screen.findByText('Moved to Depolluted');
  expect(backend.getRequests(moveRoute)[0].body.checklist).toEqual({
    fuel: 'removed',
    oil: 'not_applicable',
  });
});

test('shows an error until one part is marked for recycling', async () => {
  const { user } = await openStageForm(DISMANTLING);
  await pressButton('Mark as dismantled');
  await screen.findByText('Mark at least one kind of part');

  await user.press(screen.getByRole('checkbox', { name: 'Glass' }));

  expect(screen.queryByText('Mark at least one kind of part')).not.toBeOnTheScreen();
});

test('a CNG vehicle shows a warning and requires Gas cylinder', async () => {
  const checklist = { answers: ['removed'], requiredItems: [], optionalItems: ['gas_cylinder'] };
  await openStageForm(buildStageDefinition('depolluted', { checklist }), {
    hasGasCylinder: true,
    subject: buildLeadSubject({ fuel: 'cng' }),
  });

  await pressButton('Mark as depolluted');

  expect(await screen.findByText('Still to mark: Gas cylinder')).toBeOnTheScreen();
  expect(screen.getByText('CNG: remove the cylinder first')).toBeOnTheScreen();
});
