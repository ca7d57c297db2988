import { formatNumber, formatRegistration, formatVehicleDescription, getInitials } from './formatting';
import { buildLeadSubject } from '../../dev/jest/factories/vehicles';

test.each([
  ['DL3CAB4821', 'DL 3C AB 4821'],
  ['AB12CD3456', 'AB 12 CD 3456'],
  ['21 BH 0001 AA', '21 BH 0001 AA'],
  ['MPJ 123', 'MPJ 123'],
])('formatRegistration formats %p as %p', (registrationNumber, expectedText) => {
  expect(formatRegistration(registrationNumber)).toBe(expectedText);
});

test.each([
  ['rakesh kumar sharma', 'RS'],
  [' Priya ', 'P'],
  ['सीता देवी', 'सीदे'],
  ['प्रिया ख़ान', 'प्रिख़ा'],
  ['', ''],
  ['🚗 Motors', '🚗M'],
])('getInitials reduces %p to %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('formatNumber groups digits in lakhs', () => {
  expect(formatNumber(1234567.5)).toBe('12,34,567.5');
});

test.each([
  [{ model: '800', year: 2004 }, 'Maruti 800 · 2004'],
  [{ model: '', year: null }, 'Maruti'],
])('formatVehicleDescription formats %j as %p', (overrides, expectedText) => {
  expect(formatVehicleDescription(buildLeadSubject(overrides))).toBe(expectedText);
});
