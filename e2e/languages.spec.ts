import { expect, test } from './support/fixtures';

test('a language chosen in More replaces the device language, also after a restart', async ({ openApp }) => {
  const app = await openApp('telecaller', { locale: 'hi-IN' });
  await app.openTab('मेन्यू');
  await app.pressButton(/^भाषा/);
  await app.selectOption('English');
  await expect(app.getByRole('tab', 'More')).toBeVisible();

  await app.page.reload();

  await expect(app.getByRole('tab', 'More')).toBeVisible();
});
