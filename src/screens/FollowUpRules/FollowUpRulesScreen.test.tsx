import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildAdminProfile } from '../../../dev/jest/factories/accounts';
import { renderApp } from '../../../dev/jest/renderApp';

async function saveRule(title, delayText) {
  const rule = { id: '7b0e4d5c-3f0a-4c57-9a55-0d6a1c2b3e4f', onOutcome: null, delayHours: 1, active: true };
  const backend = new FakeBackend()
    .setResponse('GET /follow-up-rules', [rule])
    .setResponse('PUT /follow-up-rules', rule);
  const { user } = await renderApp({ path: 'more', profile: buildAdminProfile(), backend });
  await user.press(await screen.findByRole('button', { name: 'Follow-up rules' }));
  await user.press(await screen.findByText(title));
  await user.press(screen.getByRole('radio', { name: 'On' }));
  await user.paste(screen.getByLabelText('Delay in hours'), delayText);
  await user.press(screen.getByRole('button', { name: 'Save' }));
  return backend;
}

test.each([
  ['First follow-up', null],
  ['Not interested', 'not_interested'],
])('saves "%s" with a delay in Devanagari digits', async (title, onOutcome) => {
  const backend = await saveRule(title, '७२०');

  await screen.findByText('Rule saved');
  expect(backend.getRequests('PUT /follow-up-rules')).toMatchObject([
    { body: { onOutcome, delayHours: 720, active: true } },
  ]);
});

test.each(['0', '721', '1.5'])('refuses a delay of %s hours', async delayText => {
  await saveRule('First follow-up', delayText);

  expect(await screen.findByText('Enter whole hours from 1 to 720')).toBeOnTheScreen();
});
