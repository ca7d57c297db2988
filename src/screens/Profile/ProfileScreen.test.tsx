import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../dev/jest/factories/accounts';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

test('sends only the changed phone', async () => {
  const { backend } = await renderApp({ path: 'more' });
  backend.setResponse('GET /me/account', buildAccount()).setResponse('PATCH /me/account', buildAccount());
  await pressButton('Profile');

  await fillField('Phone', '9876543210');
  await pressButton('Save changes');

  await screen.findByText('Profile saved');
  expect(backend.getBodies('PATCH /me/account')).toEqual([{ phone: '9876543210' }]);
});
