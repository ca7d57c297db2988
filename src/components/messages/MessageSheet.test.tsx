import { act, screen } from '@testing-library/react-native';

import { buildInteraction } from '../../../dev/jest/factories/interactions';
import { buildLead } from '../../../dev/jest/factories/leads';
import { openLead } from '../../../dev/jest/openScreens';
import { pressButton, selectOption } from '../../../dev/jest/userActions';

async function openQuotedLead() {
  const testContext = await openLead(buildLead({ quotedPricePaise: 1_450_000 }));
  const logRoute = `POST /leads/${testContext.lead.id}/interactions`;
  testContext.backend.setResponse(logRoute, buildInteraction());
  return { ...testContext, logRoute };
}

test('opens WhatsApp with the quote, and logs nothing by itself', async () => {
  const { backend, logRoute, platform } = await openQuotedLead();

  await pressButton('Send the quote');
  await pressButton('Open WhatsApp');

  await screen.findByText('Did you send the message?');
  expect(platform.externalApps.openWhatsApp).toHaveBeenCalledWith(
    '+919876543210',
    expect.stringContaining('Hello Rakesh Sharma, we can offer ₹14,500 for your Maruti 800 (DL 3C AB 4821).'),
  );
  expect(backend.getRequests(logRoute)).toEqual([]);
});

test('opens SMS with a Hindi message while the app stays in English', async () => {
  const { platform } = await openQuotedLead();

  await pressButton('Send the quote');
  await selectOption('हिन्दी');
  await pressButton('SMS');

  expect(await screen.findByText('Did you send the message?')).toBeOnTheScreen();
  expect(platform.externalApps.openSms).toHaveBeenCalledWith(
    '+919876543210',
    expect.stringMatching(/^नमस्ते Rakesh Sharma जी/),
  );
});

test('one tap logs the sent message without an outcome', async () => {
  const { backend, logRoute } = await openQuotedLead();
  await pressButton('Send the quote');
  await pressButton('Open WhatsApp');

  await pressButton('Yes, log it');

  await screen.findByText('Message logged');
  expect(backend.getBodies(logRoute)).toEqual([
    { id: expect.any(String), ageMs: expect.any(Number), type: 'message', messageKind: 'quote' },
  ]);
});

test('a message that is logged offline appears in the timeline', async () => {
  const { platform } = await openQuotedLead();
  await act(async () => platform.connectivity.emit(false));
  await pressButton('Send the quote');
  await pressButton('SMS');

  await pressButton('Yes, log it');

  expect(await screen.findByText('Message · Quote')).toBeOnTheScreen();
});

test('still offers SMS when WhatsApp is missing', async () => {
  const { platform } = await openQuotedLead();
  platform.externalApps.openWhatsApp.mockRejectedValue(new Error('no activity found'));
  await pressButton('Send the quote');

  await pressButton('Open WhatsApp');

  await screen.findByText('This phone has no app that can open this.');
  expect(screen.getByRole('button', { name: 'SMS' })).toBeOnTheScreen();
});

test('offers the missed call message after No answer', async () => {
  await openQuotedLead();
  await pressButton('Log interaction');
  await selectOption('No answer');
  await pressButton('Save');

  await pressButton('Message');

  expect(await screen.findByText(/we tried to call you/)).toBeOnTheScreen();
});
