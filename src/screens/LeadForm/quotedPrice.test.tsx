import { screen } from '@testing-library/react-native';

import { buildLead } from '../../../dev/jest/factories/leads';
import { buildProfile } from '../../../dev/jest/factories/users';
import { openLead } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

test('saves the typed quote in paise', async () => {
  const { backend, lead } = await openLead();
  backend.setResponse(`PATCH /leads/${lead.id}`, lead);
  await pressButton('Edit lead');

  await pressButton('Add a quote');
  await fillField('Quoted price (₹)', '₹18500.50');
  await pressButton('Save lead');

  await screen.findByText('Lead saved');
  expect(backend.getRequests(`PATCH /leads/${lead.id}`)).toMatchObject([
    { body: { quotedPricePaise: 1_850_050 } },
  ]);
});

test('starts an edit from the stored quote', async () => {
  await openLead(buildLead({ quotedPricePaise: 1_850_000 }));

  await pressButton('Edit lead');

  expect(await screen.findByLabelText('Quoted price (₹)')).toHaveDisplayValue('18,500');
});

test('has no quote field for a user who may not see quotes', async () => {
  const permissions = { ...buildProfile().permissions, canViewQuotes: false };
  await renderApp({ path: 'leads', profile: buildProfile({ permissions }) });

  await pressButton('Add lead');

  await screen.findByLabelText('Phone');
  expect(screen.queryByRole('button', { name: 'Add a quote' })).not.toBeOnTheScreen();
});
