import { readUnsentWork } from './storage';
import { FakeBackend } from '../../../dev/jest/FakeBackend';
import { createTestPlatform } from '../../../dev/jest/createTestPlatform';
import { buildMedia } from '../../../dev/jest/factories/media';
import version1Record from '../../../dev/jest/fixtures/unsentWorkVersion1.json';
import { startStore } from '../../../dev/jest/startStore';

const { items } = version1Record.sendQueue;
const [{ userId }] = items;

async function createPlatformWithVersion1Record() {
  const platform = createTestPlatform();
  // Format 1 serializes each top-level value separately.
  const entries = Object.entries(version1Record).map(([key, value]) => [key, JSON.stringify(value)]);
  await platform.keyValueStorage.setItem(
    `persist:unsentWork.${userId}`,
    JSON.stringify(Object.fromEntries(entries)),
  );
  return platform;
}

test('reads every write and draft of format 1', async () => {
  const { keyValueStorage } = await createPlatformWithVersion1Record();

  const work = await readUnsentWork(keyValueStorage, userId);

  expect(work.items.map(item => item.write)).toEqual(items.map(item => item.write));
  expect(work.drafts).toEqual(version1Record.drafts);
});

test('words the task title that format 1 stored as a code', async () => {
  const { keyValueStorage } = await createPlatformWithVersion1Record();

  const work = await readUnsentWork(keyValueStorage, userId);

  expect(work.items.at(-1).subject.name).toBe('Follow up with Meena Iyer');
});

test('sends a stage move of format 1 with its photo', async () => {
  const { id, write } = items.find(item => item.write.type === 'advanceStage');
  const [photo] = write.attachments;
  const platform = await createPlatformWithVersion1Record();
  await platform.fileStore.importFile('file:///cache/photo.jpg', photo.fileName);
  const backend = new FakeBackend().setResponse('POST /media', buildMedia());
  backend.setError('POST /leads', 422, { code: 'validation_failed' });

  await startStore({ backend, platform, userId });

  expect(backend.getBodies(`POST /vehicles/${write.vehicleId}/stage`)).toMatchObject([
    { ...write.body, id, mediaIds: [photo.id] },
  ]);
});
