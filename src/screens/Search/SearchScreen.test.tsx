import { screen } from '@testing-library/react-native';

import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildTask } from '../../../dev/jest/factories/tasks';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { renderApp } from '../../../dev/jest/renderApp';
import { renderOfflineApp } from '../../../dev/jest/renderOfflineApp';
import { fillField, pressButton } from '../../../dev/jest/userActions';

async function searchFor(text, results) {
  const backend = new FakeBackend();
  if (results) {
    backend.setResponse('GET /search', {
      vehicles: [],
      leads: [],
      tasks: [],
      isTruncated: false,
      ...results,
    });
  }
  const testContext = await renderApp({ backend });
  await pressButton('Search');
  await fillField('Name, phone or any number', text);
  return testContext;
}

test('a vehicle’s row has its stage, amount due, certificate and the matched number', async () => {
  const vehicle = buildVehicle({
    stage: 'depolluted',
    certificateNo: 'COD-142',
    balance: { paidPaise: 0, duePaise: 600_000, isUnpaid: true },
  });

  await searchFor('4821', {
    vehicles: [{ ...vehicle, matchedNumber: { field: 'chassis_no', value: 'KZP04821' } }],
  });

  for (const expectedText of ['Depolluted', '₹6,000 due', 'COD-142', 'Chassis KZP04821']) {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});

test('a lead’s row calls the customer', async () => {
  const { platform } = await searchFor('rakesh', { leads: [{ ...buildLead(), matchedNumber: null }] });

  await pressButton('Call Rakesh Sharma');

  expect(platform.externalApps.openDialer).toHaveBeenCalledWith('+919876543210');
});

test('says when older matches are omitted', async () => {
  await searchFor('tow', { tasks: [buildTask()], isTruncated: true });

  expect(await screen.findByText('Only the newest matches are shown')).toBeOnTheScreen();
});

test('an unknown phone becomes the phone of a new lead', async () => {
  await searchFor('98111 22334', {});

  await pressButton('Add lead');

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('98111 22334');
});

test('a failed search is not shown as having no match', async () => {
  await searchFor('4821', null);

  expect(await screen.findByText('Couldn’t search')).toBeOnTheScreen();
});

test('searches the saved work without a connection', async () => {
  await renderOfflineApp({ leads: [buildLead(), buildLead({ customerName: 'Sita Devi' })] });
  await pressButton('Search');

  await fillField('Name, phone or any number', 'devi');

  expect(await screen.findByText('Sita Devi')).toBeOnTheScreen();
  expect(screen.queryByText('Rakesh Sharma')).not.toBeOnTheScreen();
});
