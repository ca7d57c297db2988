import { readFileSync } from 'node:fs';
import { AppRegistry } from 'react-native';

import { backgroundTask } from './backgroundTask';

test('registers the task under the key that the Android service starts', () => {
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const task = async () => {};

  backgroundTask.registerTask(task);

  const [taskKey, getTask] = registerHeadlessTask.mock.lastCall;
  const serviceSource = readFileSync(
    'android/app/src/main/java/com/scrapline/app/BackgroundSyncService.kt',
    'utf8',
  );
  expect(serviceSource).toContain(`TASK_KEY = "${taskKey}"`);
  expect(getTask()).toBe(task);
});
