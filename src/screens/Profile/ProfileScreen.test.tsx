import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/jest/factories/accounts';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

test('saves the name and phone', async () => {
  const { backend } = await renderApp({ path: 'more' });
  backend.setResponse('GET /me/account', buildAccount()).setResponse('PUT /me/account', buildAccount());
  await pressButton('Profile');

  await fillField('Phone', '9876543210');
  await pressButton('Save changes');

  await screen.findByText('Profile saved');
  expect(backend.getRequests('PUT /me/account')).toMatchObject([
    { body: { name: 'Imran Khan', phone: '9876543210' } },
  ]);
});
