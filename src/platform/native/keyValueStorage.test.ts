import { keyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: databaseName => ({ getItem: async key => `${databaseName}/${key}` }),
}));

// Another name would lose the unsent writes of every installed app.
test('reads from the database named "scrapline"', async () => {
  expect(await keyValueStorage.getItem('sendQueue')).toBe('scrapline/sendQueue');
});
