import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage';

// The library's default export is its legacy storage, which limits an entry to 2 MB on Android.
export const keyValueStorage: KeyValueStorage = createAsyncStorage('scrapline');
