import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function requestCode({ isMailConfigured }) {
  const backend = new FakeBackend().setResponse('POST /auth/forgot-password', { isMailConfigured });
  await renderApp({ profile: null, backend });
  await fillField('Email', 'priya@example.com');
  await pressButton('Forgot password?');
  await pressButton('Email me a code');
}

test('opens the code form after mailing a code', async () => {
  await requestCode({ isMailConfigured: true });

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('replaces the email form with a referral to the admin when mail is not configured', async () => {
  await requestCode({ isMailConfigured: false });

  expect(await screen.findByText('Ask your admin for a reset code')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Email me a code' })).toBeNull();
});
