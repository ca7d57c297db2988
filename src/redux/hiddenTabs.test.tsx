import { act, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../dev/jest/FakeBackend';
import { buildLead } from '../../dev/jest/factories/leads';
import { buildPage } from '../../dev/jest/factories/pages';
import { buildHome } from '../../dev/jest/factories/tasks';
import { renderApp } from '../../dev/jest/renderApp';

const listedLead = buildLead({ customerName: 'Rakesh Sharma' });
const newLead = buildLead({ customerName: 'Meena Joshi' });

async function openLeads() {
  const backend = new FakeBackend()
    .setResponse('GET /home', buildHome())
    .setResponse('GET /leads', buildPage([listedLead]))
    .setResponse(`GET /leads/${listedLead.id}`, listedLead);
  const { user, socketServer } = await renderApp({ path: 'leads', backend });
  await act(async () => socketServer.getLastSocket().acceptConnection());
  await screen.findByText('Rakesh Sharma');

  /** Returns the number of list requests that a colleague's new lead causes. */
  async function addLead(): Promise<number> {
    await act(() => jest.advanceTimersByTimeAsync(2000));
    const previousCount = backend.getRequests('GET /leads').length;
    backend.setResponse('GET /leads', buildPage([newLead, listedLead]));
    socketServer.getLastSocket().emitEvent({ type: 'lead.changed', leadId: newLead.id });
    await act(() => jest.advanceTimersByTimeAsync(2000));
    return backend.getRequests('GET /leads').length - previousCount;
  }

  const openTab = (name: string) => user.press(screen.getByRole('tab', { name }));
  return { user, addLead, openTab };
}

test('refetches the list of the open tab after a change', async () => {
  const { addLead } = await openLeads();

  expect(await addLead()).toBe(1);
});

test('does not refetch the list of a hidden tab', async () => {
  const { addLead, openTab } = await openLeads();
  await openTab('Home');

  expect(await addLead()).toBe(0);
});

test('shows a change once its tab is opened again', async () => {
  const { addLead, openTab } = await openLeads();
  await openTab('Home');
  await addLead();
  await openTab('More');

  await openTab('Leads');

  expect(await screen.findByText('Meena Joshi')).toBeOnTheScreen();
});

test('refetches a list that a detail screen covers', async () => {
  const { addLead, user } = await openLeads();
  await user.press(screen.getByText('Rakesh Sharma'));

  expect(await addLead()).toBe(1);
});
