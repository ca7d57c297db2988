import { hasImpossibleLength, matchesPhone, parsePhone } from './phones';
import { phoneSchema } from './validation';

test.each([
  ['98765 43210', '+919876543210'],
  ['+91 98765-43210', '+919876543210'],
  ['0091 98765 43210', '+919876543210'],
  ['919876543210', '+919876543210'],
  ['9198765432', '+919198765432'],
  ['011-25551234', '+911125551234'],
  ['९८७६५४३२१०', '+919876543210'],
  ['+971 50 123 4567', '+971501234567'],
])('parses %s as %s', (text, expectedPhone) => {
  expect(parsePhone(text, 'IN')).toBe(expectedPhone);
});

test('does not read another region’s national number as Indian', () => {
  expect(parsePhone('415 555 2671', 'US')).toBeNull();
});

test.each(['+91 98765 4321', '098765 4321', '98765043211'])(
  'finds the length of %s impossible in India',
  text => {
    expect(hasImpossibleLength(text, 'IN')).toBe(true);
  },
);

test.each(['98765 4321', '9876543210 Ram'])('rejects %s in any region', text => {
  expect(phoneSchema.safeParse(text).success).toBe(false);
});

test.each([
  ['1 415 555 2671', 'US'],
  ['011 91 98765 43210', 'US'],
  ['050 123 4567', 'AE'],
  ['138 0013 8000', 'CN'],
  ['138 0013 8000', undefined],
  ['+91 1800 1234', 'IN'],
  ['011 2555 1234,12', 'IN'],
  ['૯૮૭૬૫૪૩૨૧૦', 'IN'],
])('accepts %s in region=%s, as the server does', (text, region) => {
  expect([phoneSchema.safeParse(text).success, hasImpossibleLength(text, region)]).toEqual([true, false]);
});

test.each([
  ['+919876543210', '0 98765 43210', true],
  ['+971501234567', '050 123 4567', true],
  ['+919876543210', '88765 43210', false],
  ['+919876543210', '43210', false],
])('compares %s with the typed %s as %s', (phone, text, expectedMatch) => {
  expect(matchesPhone(phone, text)).toBe(expectedMatch);
});
