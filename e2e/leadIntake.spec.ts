import axios from 'axios';

import { API_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

// Set in server/dev/settings.py.
const INTAKE_KEY = 'development-only-intake-key-0123456789';

async function postInquiry(fields: object): Promise<void> {
  await axios.post(
    `${API_URL}/website-inquiries`,
    { customerName: 'Asha Verma', phone: '9876543210', ...fields },
    { headers: { 'X-Intake-Key': INTAKE_KEY }, proxy: false },
  );
}

test('a spreadsheet’s valid rows become leads only on its first import', async ({ openApp }) => {
  const telecallerApp = await openApp('telecaller', { path: '/leads' });
  const app = await openApp('manager', { path: '/more' });
  const pickSample = async () => {
    await app.pressButton(/^Import leads/);
    await app.pressButton('Choose file');
    await app.pressButton('enquiry-register.csv');
  };

  await pickSample();
  await app.pressButton('Continue');
  await app.selectOption('Possible duplicates · 2');
  await expect(app.getByRole('switch', /Import row 5/)).toBeChecked();
  await expect(app.getByRole('switch', /Import row 11/)).not.toBeChecked();
  await app.selectOption('To fix · 2');
  await expect(app.getByText(/^Excel shortened the phone/)).toBeVisible();
  await app.pressButton('Fix row 12');
  await app.fillFields({ Phone: '98765 70066' });
  await app.pressButton('Save');
  await expect(app.getByRole('radio', 'To fix · 1')).toBeVisible();
  await app.pressButton('Continue');
  await app.getByRole('checkbox', /Priya Nair/).tap();
  await app.pressButton('Import 7 leads');

  await expect(app.getByText('7 leads imported')).toBeVisible();
  await telecallerApp.getByText('सुनीता यादव').tap();
  await expect(telecallerApp.getByText('Sector 14, Gurugram')).toBeVisible();

  await app.pressButton('View leads');
  await expect(app.getByText('Harpreet Bedi')).toHaveCount(2);
  await app.openTab('More');
  await pickSample();
  await app.pressButton('Continue');
  await expect(app.getByRole('radio', 'New · 0')).toBeVisible();
});

test('a repeated website inquiry becomes a note on the first one’s lead', async ({ server, openApp }) => {
  await postInquiry({ make: 'Tata', model: 'Indica' });
  const client = await server.createClient('manager');
  const [{ id: leadId }] = (await client.get('/leads', { params: { source: 'website' } })).data.items;
  const { owner } = (await client.get(`/leads/${leadId}`)).data;
  const app = await openApp({ name: owner.name }, { path: '/inbox' });
  await app.pressButton(/^Website inquiry/);

  await postInquiry({ phone: '+91 98765 43210', notes: 'Please call after 5' });

  await expect(app.getByText(/^Website inquiry from Asha Verma\sPlease call after 5$/)).toBeVisible();
  expect((await client.get('/leads')).data.items).toHaveLength(1);
});
