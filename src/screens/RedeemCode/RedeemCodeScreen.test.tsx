import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function submitCode(backend, password = 'a new password') {
  await renderApp({ profile: null, backend });
  await pressButton(/Enter your invite code/);
  await fillField('Invite code', 'kqwd htbn xrfm');
  await fillField('New password', password);
  await pressButton('Join');
}

test('rejects a password of 7 characters', async () => {
  await submitCode(new FakeBackend(), '1234567');

  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('keeps the input when the code is rejected', async () => {
  await submitCode(new FakeBackend().setError('POST /auth/redeem-code', 422, { code: 'invalid_code' }));

  expect(await screen.findByRole('alert', { name: /This code is wrong/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('kqwd htbn xrfm');
});

test('returns to Sign in when the network fails after the code was used', async () => {
  await submitCode(new FakeBackend().setResponse('POST /auth/redeem-code', { email: 'ravi@example.com' }));

  expect(await screen.findByText('Your password is set. Sign in with ravi@example.com.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
