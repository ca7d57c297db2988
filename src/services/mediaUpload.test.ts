import { ApiClient } from './ApiClient';
import { toApiError } from './apiError';
import { uploadAttachment } from './mediaUpload';
import { createDeferred } from '../../dev/jest/createDeferred';
import { createTestPlatform } from '../../dev/jest/createTestPlatform';
import { buildMedia } from '../../dev/jest/factories/media';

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
  const result = uploadAttachment(
    { apiClient, platform },
    { attachment: ATTACHMENT, vehicleId: 'vehicle-id', ageMs: 0 },
  ).catch(toApiError);
  return { config: await request.promise, response, result };
}

test('completes a slow upload that keeps progressing', async () => {
  const { config, response, result } = await startUpload();

  jest.advanceTimersByTime(50_000);
  config.onUploadProgress({ loaded: 1000, total: 2000 });
  jest.advanceTimersByTime(50_000);
  response.resolve({ status: 201, data: buildMedia() });

  expect(await result).toBeUndefined();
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
