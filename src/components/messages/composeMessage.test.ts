import { composeMessage } from './composeMessage';
import {
  buildCertificateMessage,
  buildPaymentMessage,
  listPickupMessages,
  MISSED_CALL_MESSAGE,
} from './readyMessages';
import { buildLead } from '../../../dev/jest/factories/leads';
import { buildProfile, buildUserReference } from '../../../dev/jest/factories/users';
import { i18n } from '../../i18n';
import { DateFormatter } from '../../utils/DateFormatter';

const PICKUP = {
  agent: buildUserReference('Imran Khan'),
  scheduledAt: '2026-06-16T03:30:00Z',
  slot: 'morning',
};
const [BOOKED_MESSAGE] = listPickupMessages({ ...PICKUP, status: 'scheduled' });
const [ON_THE_WAY_MESSAGE] = listPickupMessages({ ...PICKUP, status: 'en_route' });

function composeText(message, language = 'en', lead = buildLead()) {
  return composeMessage(message, {
    recipient: { leadId: lead.id, subject: lead, phone: lead.phone },
    sender: buildProfile({ businessName: 'Mayapuri Auto Recyclers' }),
    language,
    dates: new DateFormatter(new Date(), 'Asia/Kolkata', i18n.t),
  });
}

test.each([
  ['is booked for Tuesday, 16 June, 9 am–12 pm. Imran Khan will come.', BOOKED_MESSAGE],
  ['Imran Khan is on the way', ON_THE_WAY_MESSAGE],
  [
    '₹18,500 for your Maruti 800 (DL 3C AB 4821). Reference: UTR 1.',
    buildPaymentMessage({ amountPaise: 1_850_000, reference: 'UTR 1' }),
  ],
  ['Its number is COD-142.', buildCertificateMessage('COD-142')],
])('a message says "%s"', (expectedText, message) => {
  expect(composeText(message)).toContain(expectedText);
});

test('a Hindi message names the day in Hindi', () => {
  expect(composeText(BOOKED_MESSAGE, 'hi')).toContain('मंगलवार, 16 जून');
});

test('a message is signed by the user and the business', () => {
  expect(composeText(MISSED_CALL_MESSAGE)).toMatch(/\n\nPriya Nair, Mayapuri Auto Recyclers$/);
});

test('a lead without vehicle details leaves no gap in the text', () => {
  const lead = buildLead({ make: '', model: '', registrationNumber: null });

  expect(composeText(MISSED_CALL_MESSAGE, 'en', lead)).toContain('about scrapping your vehicle. Please');
});

test('a finished pickup has no message', () => {
  expect(listPickupMessages({ ...PICKUP, status: 'failed' })).toEqual([]);
});
