import { screen, userEvent } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildAdminProfile } from '../../../dev/jest/factories/accounts';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function openRule(title) {
  const rule = { id: '7b0e4d5c-3f0a-4c57-9a55-0d6a1c2b3e4f', onOutcome: null, delayHours: 1, active: true };
  const backend = new FakeBackend()
    .setResponse('GET /follow-up-rules', [rule])
    .setResponse('PUT /follow-up-rules', rule);
  const { user } = await renderApp({ path: 'more', profile: buildAdminProfile(), backend });
  await pressButton('Follow-up rules');
  await user.press(await screen.findByText(title));
  return backend;
}

function toggleRule() {
  return userEvent.press(screen.getByRole('switch', { name: 'Automatic follow-up' }));
}

async function saveRule(backend) {
  await pressButton('Save');
  await screen.findByText('Rule saved');
  return backend.getRequests('PUT /follow-up-rules').map(request => request.body);
}

test('saves a delay in Devanagari digits', async () => {
  const backend = await openRule('First follow-up');

  await fillField('Delay in hours', '७२०');

  expect(await saveRule(backend)).toEqual([{ onOutcome: null, delayHours: 720, active: true }]);
});

test('activates an outcome that has no stored rule with the default delay', async () => {
  const backend = await openRule('Not interested');

  await toggleRule();

  expect(await saveRule(backend)).toEqual([{ onOutcome: 'not_interested', delayHours: 24, active: true }]);
});

test('hides the delay of an inactive rule', async () => {
  await openRule('Not interested');

  expect(screen.getByRole('switch', { name: 'Automatic follow-up' })).not.toBeChecked();
  expect(screen.queryByLabelText('Delay in hours')).toBeNull();
});

test('deactivating a rule discards an invalid delay', async () => {
  const backend = await openRule('First follow-up');
  await fillField('Delay in hours', '0');

  await toggleRule();

  expect(await saveRule(backend)).toEqual([{ onOutcome: null, delayHours: 1, active: false }]);
});

test.each(['0', '721', '1.5'])('rejects a delay of %s hours', async delayText => {
  await openRule('First follow-up');

  await fillField('Delay in hours', delayText);
  await pressButton('Save');

  expect(await screen.findByText('Enter whole hours from 1 to 720')).toBeOnTheScreen();
});

test('marks a delay that the server rejects', async () => {
  const backend = await openRule('First follow-up');
  backend.setError('PUT /follow-up-rules', 422, {
    code: 'validation_failed',
    invalidFields: ['delayHours'],
    fieldCauses: { delayHours: 'too_large' },
  });

  await fillField('Delay in hours', '720');
  await pressButton('Save');

  expect(await screen.findByText('This is too large')).toBeOnTheScreen();
});
