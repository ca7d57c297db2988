import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';

import { buildStageDefinition } from '../../../dev/jest/factories/stages';
import { openStageForm } from '../../../dev/jest/openScreens';
import { fillField, pressButton } from '../../../dev/jest/userActions';

const COLLECTION = buildStageDefinition('collected');
const CONTACT = {
  phone: '+919876543210',
  formattedPhone: '98765 43210',
  secondPhone: null,
  formattedSecondPhone: null,
  address: '',
};

async function openCollection() {
  const testContext = await openStageForm(COLLECTION, {
    agreedPricePaise: 1_800_000,
    customerContact: CONTACT,
  });
  await pressButton('Add handover details');
  return testContext;
}

async function enterPrice(price) {
  await pressButton(/Agreed price/);
  await fillField('New price (₹)', price);
  await fillField('Reason', 'No battery');
  await pressButton('Save price');
}

async function drawSignature() {
  await pressButton(/^Signature/);
  const pad = screen.getByLabelText('Sign here');
  await fireEventAsync(pad, 'layout', { nativeEvent: { layout: { width: 500 } } });
  await fireEventAsync(pad, 'responderGrant', {
    nativeEvent: { pageX: 30, pageY: 420, locationX: 10, locationY: 20 },
  });
  await fireEventAsync(pad, 'responderMove', { nativeEvent: { pageX: 120, pageY: 450 } });
  await pressButton('Done');
}

function togglePart(name) {
  return userEvent.press(screen.getByRole('checkbox', { name }));
}

test('sends the handover that a reopened draft restored', async () => {
  const { backend, moveRoute } = await openCollection();
  await togglePart('Battery');
  await enterPrice('16,000');
  await drawSignature();
  await pressButton('Back');
  await pressButton('Advance stage');

  await pressButton('Mark as collected');

  await screen.findByText('Moved to Collected');
  expect(backend.getBodies(moveRoute)[0].handover).toEqual({
    missingParts: ['battery'],
    handedOverBy: 'Rakesh Sharma',
    signature: 'M20 40L20 40L200 100',
    priceReduction: { previousPricePaise: 1_800_000, pricePaise: 1_600_000, reason: 'No battery' },
  });
});

test('rejects a price that is not lower', async () => {
  await openCollection();

  await enterPrice('18,000');

  expect(await screen.findByText(/Only the office can raise it/)).toBeOnTheScreen();
});

test('removes the signature when the signed terms change', async () => {
  await openCollection();
  await drawSignature();

  await togglePart('Wheels');
  await pressButton('Change and remove signature');

  expect(screen.getByRole('checkbox', { name: 'Wheels' })).toBeChecked();
  expect(screen.queryByText('Signed')).not.toBeOnTheScreen();
});

test('discarding the draft clears the handover', async () => {
  await openCollection();
  await drawSignature();

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(screen.queryByText('Signed')).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Handed over by')).toHaveDisplayValue('');
});

test('offers a receipt message with the lower price while the collection is queued', async () => {
  const { platform } = await openCollection();
  await act(async () => platform.connectivity.emit(false));
  await enterPrice('16,000');
  await pressButton('Mark as collected');

  await pressButton('Send the receipt');
  await pressButton('SMS');

  expect(platform.externalApps.openSms).toHaveBeenCalledWith(
    CONTACT.phone,
    expect.stringContaining('Agreed price: ₹16,000\nThis receipt is not a government certificate.'),
  );
});
