import { render, screen } from '@testing-library/react-native';

import { VideoView } from './VideoView';

jest.mock('react-native-video', () => 'Video');

function buildSource(accessToken) {
  return { uri: 'https://scrapline.example/media/1', headers: { Authorization: `Bearer ${accessToken}` } };
}

test('passes the URI and headers to the player', () => {
  render(<VideoView source={buildSource('valid')} />);

  expect(screen.root).toHaveProp('source', buildSource('valid'));
});

test('remounts the native view when the token changes', () => {
  render(<VideoView source={buildSource('expired')} />);
  const firstView = screen.root;

  screen.rerender(<VideoView source={buildSource('refreshed')} />);

  expect(screen.root === firstView).toBe(false);
});

test('keeps the native view when the token is unchanged', () => {
  render(<VideoView source={buildSource('valid')} />);
  const firstView = screen.root;

  screen.rerender(<VideoView source={buildSource('valid')} />);

  expect(screen.root === firstView).toBe(true);
});

test('reports a loading error', () => {
  const onError = jest.fn();
  render(<VideoView source={buildSource('expired')} onError={onError} />);

  screen.root.props.onError();

  expect(onError).toHaveBeenCalledTimes(1);
});
