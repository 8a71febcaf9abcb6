import { expect, test } from '../support/fixtures';

test('essentials', async ({ app, page }) => {
  await app.failRequests('/feed');
  await app.open('Essentials');
  await expect(app.getText('Not downloaded yet', 'Noch nicht geladen')).toBeVisible();
  await app.capture('essentials-not-downloaded');

  await page.unrouteAll();
  await page.reload();
  const article = page.getByRole('button', { name: /^(Emergency numbers|Notruf)/ });
  await article.waitFor();
  await app.capture('essentials');

  await article.click();
  await app.capture('essentials-article');
});
