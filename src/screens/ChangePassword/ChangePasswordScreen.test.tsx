import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/jest/factories/accounts';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

test('a wrong current password keeps the new password', async () => {
  const { backend } = await renderApp({ path: 'more' });
  backend
    .setResponse('GET /me/account', buildAccount())
    .setError('POST /auth/change-password', 422, { code: 'wrong_password' });
  await pressButton('Profile');
  await pressButton('Change password');

  await fillField('Current password', 'wrong');
  await fillField('New password', 'a new password');
  await pressButton('Change password');

  expect(await screen.findByRole('alert', { name: /isn’t your current password/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});
