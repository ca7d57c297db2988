import { Linking } from 'react-native';

import { deepLinks } from './deepLinks';

test('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue('scrapline://leads/1');

  expect(await deepLinks.getInitialUrl()).toBe('scrapline://leads/1');
});

test('passes the URL of a link opened while the app runs', () => {
  const listener = jest.fn();
  deepLinks.subscribe(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'scrapline://vehicles/2' });

  expect(listener).toHaveBeenCalledWith('scrapline://vehicles/2');
});

test('removes its Linking listener on unsubscribe', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({ remove });
  const unsubscribe = deepLinks.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
