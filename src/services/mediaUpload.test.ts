import { ApiClient } from './ApiClient';
import { toApiError } from './apiError';
import { uploadAttachment } from './mediaUpload';
import { createDeferred } from '../../dev/jest/createDeferred';
import { createTestPlatform } from '../../dev/jest/createTestPlatform';
import { buildMedia } from '../../dev/jest/factories/media';
import { TEST_TOKENS } from '../../dev/jest/factories/users';

const ATTACHMENT = { id: 'media-id', category: 'vehicle', kind: 'photo', fileName: 'photo.jpg' };

async function startUpload() {
  const request = createDeferred();
  const response = createDeferred();
  const platform = createTestPlatform();
  const apiClient = new ApiClient({
    baseUrl: 'https://api.example.com',
    tokenStorage: platform.tokenStorage,
    onUnauthorized: jest.fn(),
    adapter: config => {
      request.resolve(config);
      return response.promise;
    },
  });
  await platform.fileStore.importFile('file:///cache/photo.jpg', ATTACHMENT.fileName);
  await platform.tokenStorage.writeTokens(JSON.stringify(TEST_TOKENS));
  await apiClient.restoreTokens();
  const onProgress = jest.fn();
  const result = uploadAttachment(
    { apiClient, platform },
    { attachment: ATTACHMENT, vehicleId: 'vehicle-id', userId: TEST_TOKENS.userId, ageMs: 0, onProgress },
  ).catch(toApiError);
  return { config: await request.promise, response, result, onProgress };
}

test('completes a slow upload that keeps progressing', async () => {
  const { config, response, result, onProgress } = await startUpload();

  jest.advanceTimersByTime(50_000);
  config.onUploadProgress({ loaded: 1000, total: 2000, progress: 0.5 });
  jest.advanceTimersByTime(50_000);
  response.resolve({ status: 201, data: buildMedia() });

  expect(await result).toBeUndefined();
  expect(onProgress).toHaveBeenCalledWith(0.5);
  expect(config.timeout).toBe(0);
});

test('reports a timeout after 60 s without progress', async () => {
  const { response, result } = await startUpload();

  jest.advanceTimersByTime(60_000);
  response.resolve({ status: 201, data: buildMedia() });

  expect(await result).toMatchObject({ code: 'timeout' });
});

test('rejects a response that does not describe the media', async () => {
  const { response, result } = await startUpload();

  response.resolve({ status: 200, data: {} });

  expect(await result).toMatchObject({ code: 'invalid_response' });
});
