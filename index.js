// Must be first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { API_BASE_URL } from '@env';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { createApp } from './src/App';
import { createNativePlatform } from './src/platform/native/nativePlatform';

if (!__DEV__ && !API_BASE_URL.startsWith('https://')) {
  throw new Error(`API_BASE_URL=${API_BASE_URL} must start with https:// in a release build`);
}

const platform = createNativePlatform({
  // Read from process.env because it is optional: importing an unset variable from @env fails the build.
  hasGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_API_KEY),
});

const App = createApp({ platform, apiBaseUrl: API_BASE_URL });

AppRegistry.registerComponent(appName, () => App);
