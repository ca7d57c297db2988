import { screen, userEvent } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildComplianceUser, buildLeadPapers } from '../../../dev/jest/factories/papers';
import { buildPickup } from '../../../dev/jest/factories/pickups';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openPickup } from '../../../dev/jest/openScreens';
import { renderApp } from '../../../dev/jest/renderApp';
import { pressButton, selectOption } from '../../../dev/jest/userActions';
import { i18n } from '../../i18n';
import type { VehicleDetail } from '../../services/generated/api';

async function openVehicleWithPapers(overrides: Partial<VehicleDetail> = {}, leadPapers = buildLeadPapers()) {
  const vehicle = buildVehicle(overrides);
  const papersPath = `/leads/${vehicle.leadId}/papers` as const;
  const backend = new FakeBackend()
    .setResponse(`GET /vehicles/${vehicle.id}`, vehicle)
    .setResponse(`GET ${papersPath}`, leadPapers)
    .setResponse(`PATCH ${papersPath}`, leadPapers);
  const testContext = await renderApp({
    path: `vehicles/${vehicle.id}`,
    profile: buildComplianceUser(),
    backend,
  });
  return { ...testContext, papersPath };
}

test('sends only the changed papers and checks', async () => {
  const leadPapers = buildLeadPapers({ registeredOwnerName: 'Om Prakash', readyPapers: ['original_rc'] });
  const { backend, papersPath } = await openVehicleWithPapers({}, leadPapers);
  await pressButton(/^Papers/);

  await selectOption('Heir');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Death certificate' }));
  await pressButton(/^Loan/);
  await selectOption('Problem');
  await pressButton('Save');

  await screen.findByText('Papers saved');
  expect(backend.getBodies(`PATCH ${papersPath}`)).toEqual([
    { sellerType: 'heir', papers: { death_certificate: true }, checks: { loan: 'problem' } },
  ]);
});

test('offers the list of the selected seller as a message', async () => {
  const { platform } = await openVehicleWithPapers();
  await pressButton(/^Papers/);
  await selectOption('Heir');

  await pressButton('Send the list');
  await pressButton('Open WhatsApp');

  expect(platform.externalApps.openWhatsApp).toHaveBeenCalledWith(
    '+919876543210',
    expect.stringContaining(
      '1. Original RC\n2. ID and address proof\n3. Death certificate\n4. Proof of succession',
    ),
  );
});

test('requests no papers and warns of nothing for untouched ones', async () => {
  const { backend, papersPath } = await openVehicleWithPapers({
    stage: 'pickup_scheduled',
    canBookPickup: true,
  });

  await pressButton('Book pickup');

  await screen.findByRole('heading', { name: 'Book pickup' });
  expect(screen.queryByText(/Papers missing|Problem on VAHAN/)).toBeNull();
  expect(backend.getRequests(`GET ${papersPath}`)).toEqual([]);
});

test('warns the booker of a missing paper', async () => {
  const papers = buildLeadPapers({ missingPapers: ['death_certificate'] });
  await openVehicleWithPapers({ stage: 'pickup_scheduled', canBookPickup: true, papers });

  await pressButton('Book pickup');

  expect(await screen.findByRole('link', { name: /Papers missing/ })).toHaveTextContent(/Death certificate/);
});

test('opens the hold from the notice of a problem', async () => {
  await openVehicleWithPapers({ canHold: true, papers: buildLeadPapers({ problems: ['loan'] }) });

  await userEvent.press(await screen.findByRole('link', { name: /Problem on VAHAN/ }));

  expect(await screen.findByRole('heading', { name: i18n.t('orders.hold.title') })).toBeOnTheScreen();
});

test('shows an agent the list without a way to change it', async () => {
  await openPickup(buildPickup({ papers: buildLeadPapers({ checks: [] }) }));

  expect(screen.getByLabelText('Original RC: Not ready')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Papers/ })).toBeNull();
});
