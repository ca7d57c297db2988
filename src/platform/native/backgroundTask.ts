import { AppRegistry } from 'react-native';

import type { BackgroundTask } from '../backgroundTask';

/** `BackgroundSyncService.kt` schedules and starts the task with this key. */
const TASK_KEY = 'BackgroundSync';

export const backgroundTask: BackgroundTask = {
  registerTask: task => AppRegistry.registerHeadlessTask(TASK_KEY, () => task),
};
