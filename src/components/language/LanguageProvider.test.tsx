import { act, screen } from '@testing-library/react-native';

import { createDeferred } from '../../../dev/jest/createDeferred';
import { createTestPlatform } from '../../../dev/jest/createTestPlatform';
import { renderApp } from '../../../dev/jest/renderApp';
import { fillField, pressButton, selectOption } from '../../../dev/jest/userActions';

const ENGLISH_TAGLINE = 'From first call to final certificate';
const HINDI_TAGLINE = 'पहली कॉल से आखिरी सर्टिफ़िकेट तक';

function openSignIn(deviceLanguageTag = 'en-IN') {
  const platform = createTestPlatform();
  platform.deviceLocale.getLanguageTag.mockReturnValue(deviceLanguageTag);
  return renderApp({ profile: null, platform });
}

async function selectHindiInMore() {
  const testContext = await renderApp({ path: 'more' });
  await pressButton(/^Language/);
  await selectOption('हिन्दी');
  return testContext;
}

test.each([
  ['hi-IN', HINDI_TAGLINE],
  ['ta-IN', ENGLISH_TAGLINE],
])('a device in %s starts with "%s"', async (languageTag, expectedText) => {
  await openSignIn(languageTag);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('follows a device language that changed in the background', async () => {
  const { platform } = await openSignIn();
  platform.deviceLocale.getLanguageTag.mockReturnValue('hi-IN');

  await act(async () => platform.appLifecycle.emit(true));

  expect(screen.getByText(HINDI_TAGLINE)).toBeOnTheScreen();
});

test('a chosen language overrides the device language on return to the foreground', async () => {
  const { platform } = await openSignIn();
  await pressButton('हिन्दी');

  await act(async () => platform.appLifecycle.emit(true));

  expect(screen.getByText(HINDI_TAGLINE)).toBeOnTheScreen();
});

test('returns to the device language', async () => {
  await selectHindiInMore();

  await pressButton(/^भाषा/);
  await selectOption('फ़ोन की भाषा');

  expect(screen.getByRole('tab', { name: 'Vehicles' })).toBeOnTheScreen();
});

test('a choice in More translates the mounted tabs', async () => {
  await selectHindiInMore();

  expect(screen.getByRole('tab', { name: 'गाड़ियाँ' })).toBeOnTheScreen();
});

test('a choice survives a sign-out and a restart', async () => {
  const { user, platform } = await selectHindiInMore();
  await pressButton('साइन आउट करें');
  await user.press(screen.getAllByRole('button', { name: 'साइन आउट करें' }).at(-1)!);
  await screen.findByLabelText('ईमेल');
  await screen.unmountAsync();

  await renderApp({ profile: null, platform });

  expect(screen.getByText(HINDI_TAGLINE)).toBeOnTheScreen();
});

test('shows no text until the stored choice is read', async () => {
  const platform = createTestPlatform();
  jest.spyOn(platform.keyValueStorage, 'getItem').mockReturnValue(createDeferred<null>().promise);

  await renderApp({ profile: null, platform });

  expect(screen.queryAllByText(/./)).toEqual([]);
});

test('reports a choice that could not be stored', async () => {
  const { platform } = await openSignIn();
  jest.spyOn(platform.keyValueStorage, 'setItem').mockImplementation(async key => {
    if (key === 'languagePreference') {
      throw new Error('disk full');
    }
  });

  await pressButton('हिन्दी');

  expect(await screen.findByText(/स्टोरेज काम नहीं कर रही/)).toBeOnTheScreen();
});

test('translates a validation message that is on screen', async () => {
  await openSignIn();
  await pressButton('Sign in');

  await pressButton('हिन्दी');

  expect(await screen.findByText('अपना ईमेल डालें')).toBeOnTheScreen();
});

test('translates a server error that is on screen', async () => {
  const { backend } = await openSignIn();
  backend.setError('POST /auth/login', 401, { code: 'invalid_credentials' });
  await fillField('Email', 'priya@example.com');
  await fillField('Password', 'wrong-password');
  await pressButton('Sign in');

  await pressButton('हिन्दी');

  expect(await screen.findByText('ईमेल या पासवर्ड गलत है')).toBeOnTheScreen();
});
