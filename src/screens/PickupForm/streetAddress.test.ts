import { findPinCode, removeLocalitySuffix } from './streetAddress';

test.each([
  ['12 Mall Road, Delhi-110018', '110018'],
  ['Plot 204512, Delhi 110018', '110018'],
  ['12 Mall Road, call 9876543210', ''],
])('the PIN code of "%s" is "%s"', (address, expectedPinCode) => {
  expect(findPinCode(address)).toBe(expectedPinCode);
});

test.each([
  ['12 Mall Road, Tilak Nagar, Delhi 110018', '12 Mall Road'],
  ['12 Mall Road, tilaknagar, DELHI, 110018', '12 Mall Road'],
  ['12 Mall Road, near Tilak Nagar, Delhi - 110018', '12 Mall Road, near Tilak Nagar'],
  ['12 Mall Road, Delhi 110027', '12 Mall Road, Delhi 110027'],
  ['Tilak Nagar, Delhi', 'Tilak Nagar'],
])('"%s" without its locality is "%s"', (street, expectedStreet) => {
  expect(removeLocalitySuffix(street, 'Tilak Nagar, Delhi 110018')).toBe(expectedStreet);
});
