import { matchesSubject } from './searchMatching';
import { buildLead } from '../../dev/jest/factories/leads';

test.each([
  ['Rakesh Kumar Talwalkar', 'Talwalkar Rakesh'],
  ['R.K. Dhondiyal', 'R K Dhondiyal'],
  ['R K Dhondiyal', 'RK Dhondiyal'],
  ["Ivan D'Mellow", 'D’Mellow'],
  ['José', 'Jose'],
  ['फ़िरोज़ ख़ान', 'खान फिरोज'],
  ['लक्\u200dष्मी', 'लक्ष्मी'],
])('finds the name %s by %s', (customerName, search) => {
  expect(matchesSubject(search, buildLead({ customerName }), [])).toBe(true);
});

test.each([
  ['\u202a98765 43210\u202c', true],
  ['09876543210', true],
  ['dl-03-cab 4821', true],
  ['sharma maruti', true],
  ['sharma honda', false],
  ['98', false],
  ['.', false],
])('matches search=%j with result=%s', (search, expected) => {
  expect(matchesSubject(search, buildLead(), ['+919876543210'])).toBe(expected);
});
