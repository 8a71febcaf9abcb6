import { expect, test } from '../support/fixtures';

test('search', async ({ app, page }) => {
  await app.open('Search');
  const field = page.getByRole('searchbox');
  await field.waitFor();
  await app.capture('search');

  await field.fill(app.translate('wall', 'mauer'));
  const itineraries = page.getByRole('radio', { name: app.translate('Itineraries', 'Touren') });
  await itineraries.waitFor();
  await app.capture('search-results');

  await itineraries.click();
  await app.capture('search-itineraries');

  await field.fill(app.translate('pharmcy', 'apoteke'));
  await expect(app.getText('No exact match', 'Kein genauer Treffer')).toBeVisible();
  await app.capture('search-corrected');

  await field.fill('xylophon');
  await expect(app.getText('Nothing found', 'Nichts gefunden')).toBeVisible();
  await app.capture('search-empty');
});
