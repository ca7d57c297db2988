import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { buildMedia } from '../../../dev/jest/factories/media';
import { buildEvidence } from '../../../dev/jest/factories/stages';
import { TEST_TOKENS } from '../../../dev/jest/factories/users';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { openVehicle } from '../../../dev/jest/openScreens';
import { pressButton } from '../../../dev/jest/userActions';

function openEvidence(media) {
  return openVehicle(buildVehicle({ evidence: [buildEvidence('collected', { media })] }));
}

test('neither loads nor opens a restricted document', async () => {
  await openEvidence([buildMedia({ category: 'registration_document', canView: false })]);

  await pressButton('Photo 1, Registration document');

  expect(
    await screen.findByText('Only compliance staff and managers can see this document.'),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('image', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('opens the viewer at the pressed item and omits restricted ones', async () => {
  await openEvidence([buildMedia({ canView: false }), buildMedia(), buildMedia()]);

  await pressButton('Photo 3, Vehicle photos');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});

test('plays a video with the access token', async () => {
  const video = buildMedia({ kind: 'video' });
  await openEvidence([video]);

  await pressButton('Video 1, Vehicle photos');

  expect(await screen.findByTestId('video')).toHaveProp('source', {
    uri: `https://api.example.com/media/${video.id}`,
    headers: { Authorization: 'Bearer access-token' },
  });
});

test('reloads a failed photo with a refreshed access token', async () => {
  const { backend } = await openEvidence([buildMedia()]);
  backend.setResponse('POST /auth/refresh', { ...TEST_TOKENS, accessToken: 'refreshed-token' });
  await pressButton('Photo 1, Vehicle photos');

  await fireEventAsync(await screen.findByTestId('image'), 'error');

  await waitFor(() =>
    expect(screen.getByTestId('image')).toHaveProp(
      'source',
      expect.objectContaining({ headers: { Authorization: 'Bearer refreshed-token' } }),
    ),
  );
});

test('explains that a photo cannot be loaded', async () => {
  await openEvidence([buildMedia()]);
  await pressButton('Photo 1, Vehicle photos');

  await fireEventAsync(await screen.findByTestId('image'), 'error');

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
});

test('keeps a row of five cells below 100% width, so that a rounding error cannot wrap it', async () => {
  await openEvidence([buildMedia()]);

  let cell = screen.getByRole('button', { name: 'Photo 1, Vehicle photos' }).parent;
  while (cell.type !== 'View') {
    cell = cell.parent;
  }

  expect(5 * parseFloat(StyleSheet.flatten(cell.props.style).width)).toBeLessThan(100);
});
