import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { renderApp } from '../../../dev/jest/renderApp';

test.each([
  [true, 'Check your email'],
  [false, 'Ask your admin for a reset code'],
])('isMailConfigured=%s shows "%s"', async (isMailConfigured, expectedText) => {
  const backend = new FakeBackend().setResponse('POST /auth/forgot-password', { isMailConfigured });
  const { user } = await renderApp({ profile: null, backend });
  await user.paste(await screen.findByLabelText('Email'), 'priya@example.com');

  await user.press(screen.getByRole('button', { name: 'Forgot password?' }));
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
