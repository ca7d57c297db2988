import { screen } from '@testing-library/react-native';

import { buildInteraction } from '../../../dev/jest/factories/interactions';
import { buildLead } from '../../../dev/jest/factories/leads';
import { openLead } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

test('saves an edit to an interaction whose callback time has since passed', async () => {
  const interaction = buildInteraction({
    outcome: 'callback',
    occurredAt: '2026-06-14T08:00:00.000Z',
    callbackAt: '2026-06-14T10:00:00.000Z',
  });
  const { backend } = await openLead(buildLead({ interactions: [interaction] }));
  backend.setResponse(`PATCH /interactions/${interaction.id}`, interaction);

  await pressButton('Edit interaction');
  await fillField('Note', 'Asked for a quote');
  await pressButton('Save');

  await screen.findByText('Interaction saved');
  expect(backend.getBodies(`PATCH /interactions/${interaction.id}`)).toEqual([{ note: 'Asked for a quote' }]);
});

test('removes a deleted interaction from the timeline', async () => {
  const interaction = buildInteraction();
  const { backend, lead, user } = await openLead(buildLead({ interactions: [interaction] }));
  backend.setHandler(`DELETE /interactions/${interaction.id}`, () => ({ status: 204, body: '' }));
  backend.setResponse(`GET /leads/${lead.id}`, { ...lead, interactions: [] });

  await pressButton('Edit interaction');
  await pressButton('Delete');
  await user.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));

  await screen.findByText('Interaction deleted');
  expect(screen.queryByText('Call · Reached')).not.toBeOnTheScreen();
});

test('shows the name of a website inquiry', async () => {
  await openLead(buildLead({ interactions: [buildInteraction({ inquirerName: 'Asha Verma' })] }));

  expect(screen.getByText('Website inquiry from Asha Verma')).toBeOnTheScreen();
});

test('hides Edit when the server does not allow it', async () => {
  await openLead(buildLead({ interactions: [buildInteraction({ canEdit: false })] }));

  expect(screen.getByText('Call · Reached')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit interaction' })).not.toBeOnTheScreen();
});
