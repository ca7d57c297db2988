import { getAxisStep } from './axis';

test.each([
  [0, 1],
  [3, 2],
  [5.2, 3],
  [26, 15],
  [100, 50],
  [190, 100],
  [48_300, 25_000],
])('a maximum of %d gets a whole step of %d', (maxValue, expectedStep) => {
  expect(getAxisStep(maxValue)).toBe(expectedStep);
});
