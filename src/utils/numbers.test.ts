import { parseWeight } from './numbers';

test.each([
  ['1040', 1040],
  ['1,040.5', 1040.5],
  [' 1040 KG ', 1040],
  ['1,00,000', 100_000],
  ['१०४०', 1040],
])('parseWeight reads %p as %p', (text, expectedWeight) => {
  expect(parseWeight(text)).toBe(expectedWeight);
});

test.each(['', 'kg', '1040,5', '1.040', '-5', '1e3', '1 tonne'])('parseWeight rejects %p', text => {
  expect(parseWeight(text)).toBeNull();
});
