import fc from 'fast-check';

import { formatMoney, moneySchema, parseMoney } from './money';

test.each([
  ['18,500', 1_850_000],
  ['₹18500.50', 1_850_050],
  ['Rs 18,500/-', 1_850_000],
  ['rs. 1,18,500.5', 11_850_050],
  ['१८५००', 1_850_000],
  ['19.99', 1999],
])('parses %s as %i paise', (text, expectedPaise) => {
  expect(parseMoney(text)).toBe(expectedPaise);
});

test.each(['185,50', '18.500', '-500', '18k', '1e4', '18 500', '₹'])('rejects %s', text => {
  expect(parseMoney(text)).toBeNull();
});

test.each([
  [1_850_000, '₹18,500'],
  [11_850_005, '₹1,18,500.05'],
  [0, '₹0'],
])('formats %i paise as %s', (paise, expectedText) => {
  expect(formatMoney(paise)).toBe(expectedText);
});

test('parses every formatted amount back to the same paise', () => {
  fc.assert(
    fc.property(fc.nat(1_000_000_000), paise => {
      expect(parseMoney(formatMoney(paise))).toBe(paise);
    }),
  );
});

test('rejects an amount above the limit', () => {
  expect(moneySchema.safeParse('9876543210').error?.issues[0]?.message).toBe(
    'That is over ₹1 crore. Check the amount.',
  );
});
