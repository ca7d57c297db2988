import { formatShortMoney, formatShortWeight } from './shortFigures';
import { i18n } from '../i18n';

test.each([
  [640.4, '640 kg'],
  [999.6, '1 t'],
  [4230, '4.2 t'],
])('formats %d kg as "%s"', (weightKg, expectedText) => {
  expect(formatShortWeight(weightKg, i18n.t)).toBe(expectedText);
});

test.each([
  [9_999_900, '₹99,999'],
  [18_200_000, '₹1.8 L'],
  [999_900_000, '₹1 Cr'],
])('formats %d paise as "%s"', (amountPaise, expectedText) => {
  expect(formatShortMoney(amountPaise, i18n.t)).toBe(expectedText);
});
