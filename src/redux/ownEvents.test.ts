import { v4 as generateUuid } from 'uuid';

import { FakeBackend } from '../../dev/jest/FakeBackend';
import { createDeferred } from '../../dev/jest/createDeferred';
import { buildHome, buildTask } from '../../dev/jest/factories/tasks';
import { flushPromises } from '../../dev/jest/flushPromises';
import { startLiveStore } from '../../dev/jest/startLiveStore';
import { homeApi } from '../services/homeApi';
import { tasksApi } from '../services/tasksApi';

const task = buildTask();
const taskRoute = `GET /tasks/${task.id}` as const;
const commentRoute = `POST /tasks/${task.id}/comments` as const;

async function startCommentRequest() {
  const response = createDeferred();
  const backend = new FakeBackend()
    .setResponse(taskRoute, task)
    .setResponse('GET /home', buildHome())
    .setHandler(commentRoute, () => response.promise);
  const { store, acceptConnection, emitEvent } = await startLiveStore({ backend });
  await acceptConnection();
  await store.dispatch(tasksApi.endpoints.getTask.initiate({ taskId: task.id }));
  await store.dispatch(homeApi.endpoints.getHome.initiate());
  await jest.advanceTimersByTimeAsync(5000);
  store.dispatch(tasksApi.endpoints.addComment.initiate({ taskId: task.id, commentCreate: {} }));
  await flushPromises();

  async function sendResponse(result = { status: 200, body: { id: task.id } }) {
    response.resolve(result);
    await jest.advanceTimersByTimeAsync(2000);
  }

  async function sendEvent(mutationId = backend.getRequests(commentRoute)[0].mutationId) {
    await emitEvent({ type: 'task.changed', taskId: task.id, mutationId });
    await jest.advanceTimersByTimeAsync(2000);
  }

  const countRefetches = (route = taskRoute) => backend.getRequests(route).length - 1;
  return { backend, sendResponse, sendEvent, countRefetches };
}

test('refetches once when a save’s event follows its response', async () => {
  const { sendResponse, sendEvent, countRefetches } = await startCommentRequest();

  await sendResponse();
  await sendEvent();

  expect(countRefetches()).toBe(1);
});

test('refetches once when a save’s event precedes its response', async () => {
  const { sendResponse, sendEvent, countRefetches } = await startCommentRequest();

  await sendEvent();
  await sendResponse();

  expect(countRefetches()).toBe(1);
});

test('refetches a query that only the save’s event invalidates', async () => {
  const { sendResponse, sendEvent, countRefetches } = await startCommentRequest();

  await sendResponse();
  await sendEvent();

  expect(countRefetches('GET /home')).toBe(1);
});

test('refetches again for a colleague’s change to the same item', async () => {
  const { sendResponse, sendEvent, countRefetches } = await startCommentRequest();

  await sendResponse();
  await sendEvent(generateUuid());

  expect(countRefetches()).toBe(2);
});

test('refetches for the event of a save whose response was lost', async () => {
  const { sendResponse, sendEvent, countRefetches } = await startCommentRequest();
  await sendResponse(null);
  const previousCount = countRefetches();

  await sendEvent();

  expect(countRefetches()).toBe(previousCount + 1);
});

test('repeats a save’s failed refetch for its event', async () => {
  const { backend, sendResponse, sendEvent, countRefetches } = await startCommentRequest();
  backend.setHandler(taskRoute, () => ({ status: 500, body: {} }));

  await sendResponse();
  await sendEvent();

  expect(countRefetches()).toBe(2);
});
