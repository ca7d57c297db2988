import { screen } from '@testing-library/react-native';

import { buildLead } from '../../../dev/jest/factories/leads';
import { openLead } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function openOldLeadForm() {
  const testContext = await openLead(
    buildLead({ canEdit: false, fillableFields: ['quoted_price_paise', 'address'] }),
  );
  await pressButton('Edit lead');
  return testContext;
}

test('tells the owner why the filled fields are locked after 24 hours', async () => {
  await openOldLeadForm();

  expect(await screen.findByText('This lead is more than 24 hours old')).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/^(Phone|Name|Registration|Make|Model|Year)$/)).toEqual([]);
});

test('sends only the field that the owner filled', async () => {
  const { backend, lead } = await openOldLeadForm();
  backend.setResponse(`PATCH /leads/${lead.id}`, lead);

  await fillField('Address', '7 Mall Road');
  await pressButton('Save lead');

  await screen.findByText('Lead saved');
  expect(backend.getBodies(`PATCH /leads/${lead.id}`)).toEqual([{ address: '7 Mall Road' }]);
});
