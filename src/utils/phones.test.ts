import { parsePhone } from './phones';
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
  expect(parsePhone(text)).toBe(expectedPhone);
});

test.each(['+91 98765 4321', '098765 4321', '98765043211', '9876543210 Ram'])(
  'rejects %s in a form',
  text => {
    expect(phoneSchema.safeParse(text).success).toBe(false);
  },
);
