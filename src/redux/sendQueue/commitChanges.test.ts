import { commitChanges } from './commitChanges';
import { putDraft } from './unsentWork';
import { selectDrafts } from './unsentWorkSlice';
import { buildMedia } from '../../../dev/jest/factories/media';
import { buildUserReference, TEST_USER_ID } from '../../../dev/jest/factories/users';
import { buildVehicle } from '../../../dev/jest/factories/vehicles';
import { buildMoveWrite } from '../../../dev/jest/factories/writes';
import { startStore } from '../../../dev/jest/startStore';

const VEHICLE = buildVehicle();
const MOVE_ROUTE = `POST /vehicles/${VEHICLE.id}/stage`;
const STORAGE_KEY = `persist:unsentWork.${TEST_USER_ID}`;

function buildDraft(photo) {
  return {
    vehicleId: VEHICLE.id,
    stage: 'depolluted',
    mode: 'advance',
    values: { media: { depollution: [photo] } },
  };
}

async function queuePhotoAndKillProcess() {
  const { submitWrite, importPhoto, killProcess } = await startStore({ isOnline: false });
  const photo = await importPhoto();
  const { id } = await submitWrite(buildMoveWrite(VEHICLE.id, [photo]));
  return { ...killProcess(), id, photo };
}

test('rejects a write that cannot be stored, and never sends it', async () => {
  const { backend, platform, submitWrite } = await startStore();
  jest.spyOn(platform.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  const result = await submitWrite(buildMoveWrite(VEHICLE.id));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(result).toMatchObject({ status: 'rejected', error: { code: 'storage_failed' } });
  expect(backend.getRequests(MOVE_ROUTE)).toEqual([]);
});

test('keeps the stored queue and its files while reads fail', async () => {
  const { platform, id, photo } = await queuePhotoAndKillProcess();
  const getItem = jest.spyOn(platform.keyValueStorage, 'getItem').mockRejectedValue(new Error('SQLITE_BUSY'));
  const { submitWrite, getItems } = await startStore({ platform, isOnline: false });

  const result = await submitWrite(buildMoveWrite(VEHICLE.id));
  getItem.mockRestore();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(result.status).toBe('rejected');
  expect(getItems()).toMatchObject([{ id }]);
  expect(platform.fileStore.fileNames).toContain(photo.fileName);
});

test('appends to the stored queue when the first read takes 6 s', async () => {
  const { platform, id } = await queuePhotoAndKillProcess();
  const { getItem } = platform.keyValueStorage;
  platform.keyValueStorage.getItem = key =>
    key === STORAGE_KEY ? new Promise(resolve => setTimeout(resolve, 6000, getItem(key))) : getItem(key);
  const { submitWrite, getItems } = await startStore({ platform, isOnline: false });

  const result = submitWrite(buildMoveWrite(VEHICLE.id));
  await jest.advanceTimersByTimeAsync(6000);

  expect(getItems()).toMatchObject([{ id }, { id: (await result).id }]);
});

test('does not overwrite work stored in an unknown version', async () => {
  const { platform } = await queuePhotoAndKillProcess();
  await platform.keyValueStorage.setItem(STORAGE_KEY, '{"version":"2"}');
  const { submitWrite } = await startStore({ platform, isOnline: false });

  await submitWrite(buildMoveWrite(VEHICLE.id));

  expect(await platform.keyValueStorage.getItem(STORAGE_KEY)).toBe('{"version":"2"}');
  expect(platform.fileStore.fileNames.size).toBe(1);
});

test('uploads the file by its name after the documents directory has moved', async () => {
  const { backend, platform, photo } = await queuePhotoAndKillProcess();
  platform.fileStore.appendFileToForm = async (form, fileName) => form.append('file', `/moved/${fileName}`);

  await startStore({ backend, platform });

  expect(backend.getRequests('POST /media')[0].body.getAll('file')).toEqual([`/moved/${photo.fileName}`]);
});

test('deletes an uploaded file only once the server has accepted its record', async () => {
  const { backend, platform } = await queuePhotoAndKillProcess();
  const { setOnline } = await startStore({
    backend: backend.setResponse('POST /media', buildMedia()),
    platform,
  });
  expect(platform.fileStore.fileNames.size).toBe(1);

  backend.setResponse(MOVE_ROUTE, VEHICLE);
  await setOnline(true);

  expect(platform.fileStore.fileNames.size).toBe(0);
});

test('stores the photo in exactly one of draft and queue throughout a rejected submission', async () => {
  const { backend, platform, store, submitWrite, importPhoto } = await startStore();
  backend.setResponse('POST /media', buildMedia()).setError(MOVE_ROUTE, 409, { code: 'stage_conflict' });
  const setItem = jest.spyOn(platform.keyValueStorage, 'setItem');
  const photo = await importPhoto();
  await store.dispatch(commitChanges(TEST_USER_ID, work => putDraft(work, buildDraft(photo))));

  await submitWrite(buildMoveWrite(VEHICLE.id, [photo]), buildDraft(photo));

  const referenceCounts = setItem.mock.calls
    .filter(([key]) => key === STORAGE_KEY)
    .map(([, value]) => value.split(photo.fileName).length - 1);
  expect(new Set(referenceCounts)).toEqual(new Set([1]));
  expect(selectDrafts(store.getState())).toEqual([buildDraft(photo)]);
});

test('deletes the user’s orphan files at start', async () => {
  const { platform, importPhoto, killProcess } = await startStore();
  await importPhoto();

  await startStore(killProcess());

  expect(platform.fileStore.fileNames.size).toBe(0);
});

test('keeps the files of another user at start', async () => {
  const { platform, photo } = await queuePhotoAndKillProcess();

  await startStore({ platform, userId: buildUserReference().id });

  expect([...platform.fileStore.fileNames]).toEqual([photo.fileName]);
});
