import { expect, IN_KREUZBERG, test } from '../support/fixtures';

test('more and about', async ({ app }) => {
  await app.open('More');
  await expect(app.getButton('Saved places', 'Gemerkte Orte')).toBeVisible();
  await app.capture('more');

  await app.getButton('About and disclaimer', 'Über die App').click();
  await app.capture('about');
  await app.getText('Google Maps').scrollIntoViewIfNeeded();
  await app.capture('about-credits');

  await app.openTab('More', 'Mehr');
  await app.getButton('Saved places', 'Gemerkte Orte').click();
  await app.capture('saved-places-empty');
});

test.describe('with saved places', () => {
  test.use(IN_KREUZBERG);

  test('saved places', async ({ app, page }) => {
    async function savePlace(index) {
      const saveButton = page.getByRole('checkbox', { name: /^Save |merken$/ }).nth(index);
      await saveButton.click();
      await expect(saveButton).toBeChecked();
    }

    await app.open('ContentList', { section: 'historic_place' });
    for (const index of [0, 1, 2]) await savePlace(index);
    await app.open('Nearby');
    await page.getByRole('button', { name: /\d0 m/ }).last().click();
    await savePlace(0);

    await app.openTab('More', 'Mehr');
    await app.getButton('Saved places', 'Gemerkte Orte').click();
    await expect(app.getText('4 places', '4 Orte')).toBeVisible();
    await app.capture('saved-places');

    await page
      .getByRole('button', { name: /\d k?m$/ })
      .first()
      .click();
    await app.capture('saved-place-card');
    await app.getButton('Add to itinerary', 'Zur Tour hinzufügen').click();
    await app.getButton('New itinerary', 'Neue Tour').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Kreuzberg');
    await app.getButton('Create itinerary', 'Tour anlegen').click();
    await expect(page.getByRole('alert')).toContainText('Kreuzberg');
    await app.capture('saved-place-added');
    await app.getButton(/^Close$/, /^Schließen$/).click();
    await expect(page.getByRole('alert')).toBeHidden();

    await page.getByRole('radio', { name: app.translate('Map', 'Karte') }).click();
    await page.getByRole('radio', { name: 'Restaurant' }).click();
    await app.getButton(/Sample/).click();
    await app.capture('saved-places-map');
  });
});
