import { act, screen } from '@testing-library/react-native';

import { buildLead } from '../../../dev/jest/factories/leads';
import { buildProfile } from '../../../dev/jest/factories/users';
import { openLead } from '../../../dev/jest/openScreens';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

async function deleteLead() {
  await pressButton('More actions');
  await pressButton('Delete lead');
  await screen.findByText('Delete this lead?');
  await pressButton('Delete lead');
}

test('hides the actions that the server does not allow', async () => {
  await openLead(buildLead({ canEdit: false, canDelete: false, canChangeStatus: false, canConvert: false }));

  await pressButton('More actions');

  expect(
    screen.queryAllByRole('button', { name: /Edit lead|Delete lead|Change owner|Status|Convert/ }),
  ).toEqual([]);
});

test('labels the day on which the lead was lost', async () => {
  await openLead(buildLead({ status: 'lost', resolvedAt: '2026-06-14T06:00:00Z' }));

  expect(screen.getByText('Lost: Yesterday')).toBeOnTheScreen();
});

test('leaves the screen after deleting the lead', async () => {
  const { backend, lead } = await openLead();
  backend.setHandler(`DELETE /leads/${lead.id}`, () => ({ status: 204, body: '' }));

  await deleteLead();

  expect(await screen.findByText('Lead deleted')).toBeOnTheScreen();
  expect(screen.queryByText('Timeline')).not.toBeOnTheScreen();
});

test('does not report a deletion that a captive portal answered', async () => {
  const { backend, lead } = await openLead();
  backend.setResponse(`DELETE /leads/${lead.id}`, '<html></html>');

  await deleteLead();

  expect(await screen.findByText(/The server isn’t answering properly/)).toBeOnTheScreen();
});

test('assigns the lead to the selected owner', async () => {
  const owner = buildProfile({ name: 'Neha Kapoor' });
  const { backend, lead } = await openLead(buildLead({ canChangeOwner: true }));
  backend.setResponse('GET /users', [owner]).setResponse(`PUT /leads/${lead.id}/owner`, lead);

  await pressButton('More actions');
  await pressButton('Change owner');
  await selectOption(/Neha Kapoor/);

  await screen.findByText('Neha Kapoor now owns this lead');
  expect(backend.getRequests(`PUT /leads/${lead.id}/owner`)).toMatchObject([{ body: { ownerId: owner.id } }]);
});

test('stops showing a lead that was deleted on the server', async () => {
  const { backend, lead, platform } = await openLead();
  backend.setError(`GET /leads/${lead.id}`, 404, { code: 'not_found' });

  await act(async () => platform.appLifecycle.emit(true));

  expect(await screen.findByText('This was deleted, or is no longer available to you.')).toBeOnTheScreen();
  expect(screen.queryByText('Rakesh Sharma')).not.toBeOnTheScreen();
});

test('explains that no app can open WhatsApp', async () => {
  const { platform } = await openLead();
  platform.externalApps.openWhatsApp.mockRejectedValue(new Error('no activity found'));

  await pressButton('WhatsApp');
  await pressButton('Open WhatsApp');

  expect(await screen.findByText('This phone has no app that can open this.')).toBeOnTheScreen();
});

test('removes a deleted lead from the other leads of its customer', async () => {
  const otherLead = buildLead({ customerName: 'Meena Iyer', canDelete: true });
  const { backend, lead } = await openLead(buildLead({ otherLeads: [otherLead] }));
  backend
    .setResponse(`GET /leads/${otherLead.id}`, otherLead)
    .setResponse(`DELETE /leads/${otherLead.id}`, '')
    .setResponse(`GET /leads/${lead.id}`, { ...lead, otherLeads: [] });
  await pressButton(/Meena Iyer/);

  await deleteLead();

  await screen.findByRole('heading', { name: lead.customerName });
  expect(screen.queryByText('Meena Iyer')).not.toBeOnTheScreen();
});
