import { extendStroke, startStroke } from './signature';
import { zHandover } from '../services/generated/zod.gen';

test('moves a point outside the box to its edge', () => {
  expect(extendStroke(startStroke('', { x: 10.4, y: -3 }), { x: 2000, y: 900 })).toBe('M10 0L10 0L999 399');
});

test('keeps an endless scribble within the server’s limit', () => {
  let signature = startStroke('', { x: 0, y: 0 });
  for (let index = 0; index < 5000; index++) {
    signature = extendStroke(signature, { x: index % 1000, y: index % 400 });
  }

  expect(zHandover.safeParse({ signature }).success).toBe(true);
});
