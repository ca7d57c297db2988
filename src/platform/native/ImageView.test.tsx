import { render, screen } from '@testing-library/react-native';

import { ImageView } from './ImageView';

function buildSource(accessToken) {
  return { uri: 'https://scrapline.example/media/1', headers: { Authorization: `Bearer ${accessToken}` } };
}

test('passes the source as an array, so that Android sends its headers', () => {
  render(<ImageView source={buildSource('valid')} />);

  expect(screen.root).toHaveProp('source', [buildSource('valid')]);
});

test('remounts the native view when the token changes', () => {
  render(<ImageView source={buildSource('expired')} />);
  const firstView = screen.root;

  screen.rerender(<ImageView source={buildSource('refreshed')} />);

  expect(screen.root === firstView).toBe(false);
});

test('keeps the native view when the token is unchanged', () => {
  render(<ImageView source={buildSource('valid')} />);
  const firstView = screen.root;

  screen.rerender(<ImageView source={buildSource('valid')} />);

  expect(screen.root === firstView).toBe(true);
});

test('reports a loading error', () => {
  const onError = jest.fn();
  render(<ImageView source={buildSource('expired')} onError={onError} />);

  screen.root.props.onError();

  expect(onError).toHaveBeenCalledTimes(1);
});
