import type { AppDriver } from './support/AppDriver';
import { expect, expectLive, test } from './support/fixtures';

const TASK_TITLE = 'Refuel the tow truck';
const TASK_BUTTON_NAME = new RegExp(`^${TASK_TITLE}`);

async function addTask(app: AppDriver, assigneeName: string): Promise<void> {
  await app.pressButton('Add task');
  await app.fillFields({ Title: TASK_TITLE });
  await app.pressButton(/^Assign to/);
  await app.selectOption(new RegExp(assigneeName));
  await app.pressButton('Save task');
}

test('a mentioned colleague gets a push and sees the mention on Home until they open it', async ({
  openApp,
}) => {
  const colleagueApp = await openApp('yard');
  const authorApp = await openApp('telecaller', { path: '/tasks' });
  await addTask(authorApp, 'Priya Nair');
  await authorApp.pressButton(TASK_BUTTON_NAME);

  await authorApp.fillFields({ Comment: '@Suresh please check' });
  await authorApp.pressButton('Send comment');

  await expectLive(colleagueApp.page.locator('.push-banners')).toContainText('Priya Nair mentioned you');
  await colleagueApp.pressButton(/^Priya Nair @Suresh please check/);
  await expect(colleagueApp.getByRole('heading', TASK_TITLE)).toBeVisible();
  await colleagueApp.pressButton('Back');
  await expect(colleagueApp.getByText('You’re all caught up')).toBeVisible();
});

test('an assignee starts and finishes a task, and the manager sees it done', async ({ openApp }) => {
  const managerApp = await openApp('manager', { path: '/tasks' });
  await addTask(managerApp, 'Imran Khan');
  await managerApp.selectOption('Team');
  await managerApp.selectOption('Done');
  const agentApp = await openApp('agent');

  await agentApp.pressButton(TASK_BUTTON_NAME);
  await agentApp.pressButton('Start');
  await expect(agentApp.getByText('In progress')).toBeVisible();
  await agentApp.pressButton('Done');

  await expectLive(managerApp.getByRole('button', TASK_BUTTON_NAME)).toContainText(/Imran Khan.*Done/);
});

test('a swipe reveals Done, which finishes the task', async ({ openApp }) => {
  const app = await openApp('agent', { path: '/tasks' });
  await addTask(app, 'Imran Khan');
  const card = app.getByRole('button', TASK_BUTTON_NAME);

  await card.dragTo(card, { sourcePosition: { x: 300, y: 40 }, targetPosition: { x: 60, y: 40 }, steps: 10 });
  await app.pressButton('Done');

  await expect(app.getByText('Nothing to do')).toBeVisible();
});
