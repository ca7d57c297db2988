import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { FakeBackend } from '../../dev/jest/FakeBackend';
import { buildLead } from '../../dev/jest/factories/leads';
import { buildPage } from '../../dev/jest/factories/pages';
import { buildTask } from '../../dev/jest/factories/tasks';
import { openLead, openTask } from '../../dev/jest/openScreens';
import { renderApp } from '../../dev/jest/renderApp';
import { pressButton } from '../../dev/jest/userActions';

async function openItemLink({ backend, platform }, collection, item) {
  backend.setResponse(`GET /${collection}/${item.id}`, item);
  await act(async () => platform.deepLinks.emit(`scrapline://${collection}/${item.id}`));
  await screen.findByRole('heading', { name: item.title ?? item.customerName });
}

test('a double tap on a lead opens one screen', async () => {
  const lead = buildLead({ customerName: 'Meena Rao' });
  const backend = new FakeBackend()
    .setResponse('GET /leads', buildPage([lead]))
    .setResponse(`GET /leads/${lead.id}`, lead);
  await renderApp({ path: 'leads', backend });
  const card = await screen.findByRole('button', { name: /^Meena Rao/ });

  await fireEventAsync.press(card, { nativeEvent: {} });
  await fireEventAsync.press(card, { nativeEvent: {} });
  await screen.findByRole('heading', { name: 'Meena Rao' });
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Leads' })).toBeOnTheScreen();
});

test('a link to another lead opens it above the current lead', async () => {
  const testContext = await openLead(buildLead({ customerName: 'Meena Rao' }));

  await openItemLink(testContext, 'leads', buildLead({ customerName: 'Arun Das' }));
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Meena Rao' })).toBeOnTheScreen();
});

test('a link to a covered task does not reorder the stack', async () => {
  const testContext = await openTask();
  await openItemLink(testContext, 'tasks', buildTask({ title: 'Order gloves' }));

  await openItemLink(testContext, 'tasks', testContext.task);
  await pressButton('Back');
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: testContext.task.title })).toBeOnTheScreen();
});
