import { expect, test } from '../support/fixtures';

test('onboarding', async ({ app }) => {
  await app.launch();
  await expect(app.getButton('Not now', 'Jetzt nicht')).toBeVisible();
  await app.capture('onboarding');
});
