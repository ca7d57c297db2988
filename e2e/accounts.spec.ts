import type { AppDriver } from './support/AppDriver';
import { getAccount } from './support/TestServer';
import { createVehicle } from './support/factories';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'मेरा नया पासवर्ड';

function readCode(app: AppDriver): Promise<string> {
  return app.getByText(/^[A-Z]{4}-[A-Z]{4}-[A-Z]{4}$/).innerText();
}

async function openUser(app: AppDriver, name: string): Promise<void> {
  await app.pressButton('Users');
  await app.pressButton(new RegExp(`^${name}`));
}

test('an invited user joins with the code and is signed in', async ({ openApp }) => {
  const adminApp = await openApp('admin', { path: '/more' });
  await adminApp.pressButton('Users');
  await adminApp.pressButton('Invite user');
  await adminApp.fillFields({ Name: 'Ravi Kumar', Email: 'ravi@example.com' });
  await adminApp.selectOption('Pickup agent');
  await adminApp.selectOption('Field');
  await adminApp.pressButton('Create invite');
  const code = await readCode(adminApp);

  const app = await openApp(null);
  await app.pressButton(/Enter your invite code/);
  await app.fillFields({ 'Invite code': code.toLowerCase(), 'New password': NEW_PASSWORD });
  await app.pressButton('Join');

  await app.openTab('More');
  await expect(app.getByRole('heading', 'Ravi Kumar')).toBeVisible();
  await expect(app.getByText('Pickup agent · Field')).toBeVisible();
});

test('a deactivated user is signed out and cannot sign in again', async ({ openApp }) => {
  const { name, email, password } = getAccount('agent');
  const app = await openApp('agent', { path: '/more' });
  await expect(app.getByRole('heading', name)).toBeVisible();
  const adminApp = await openApp('admin', { path: '/more' });

  await openUser(adminApp, name);
  await adminApp.pressButton('Deactivate');
  await expect(adminApp.getByRole('heading', `Deactivate ${name}?`)).toBeVisible();
  await adminApp.pressButton('Deactivate');
  await expect(adminApp.getByText('User deactivated')).toBeVisible();

  await expect(app.getByText('You were signed out. Sign in again to continue.')).toBeVisible();
  await app.fillFields({ Email: email, Password: password });
  await app.pressButton('Sign in');
  await expect(app.getByText('Ask your admin to activate you')).toBeVisible();
});

test('deactivation gives the open pickup to the chosen agent', async ({ server, openApp }) => {
  const { pickupId } = await createVehicle(server, 'pickup_scheduled');
  const adminApp = await openApp('admin', { path: '/more' });

  await openUser(adminApp, 'Imran Khan');
  await adminApp.pressButton('Deactivate');
  await adminApp.pressButton(/^Give 1 pickup to/);
  await adminApp.selectOption(/^Deepak Verma/);
  await adminApp.pressButton('Deactivate');
  await expect(adminApp.getByText('User deactivated')).toBeVisible();

  const app = await openApp({ name: 'Deepak Verma' }, { path: `/pickups/${pickupId}` });
  await expect(app.getByRole('button', 'Start pickup')).toBeVisible();
});

test('a reset code from the admin signs the user in with a new password', async ({ openApp }) => {
  const adminApp = await openApp('admin', { path: '/more' });
  await openUser(adminApp, 'Priya Nair');
  await adminApp.pressButton('Password reset code');
  await adminApp.pressButton('Create code');
  const code = await readCode(adminApp);

  const app = await openApp(null);
  await app.pressButton('Forgot password?');
  await app.pressButton('I have a code');
  await app.fillFields({ 'Reset code': code, 'New password': NEW_PASSWORD });
  await app.pressButton('Set password');

  await app.openTab('More');
  await expect(app.getByRole('heading', 'Priya Nair')).toBeVisible();
});
