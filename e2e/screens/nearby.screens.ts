import { expect, IN_KREUZBERG, test } from '../support/fixtures';

const RESULT_ROW = /walk ·|zu Fuß ·/;

test.describe('with location', () => {
  test.use(IN_KREUZBERG);

  test('Nearby', async ({ app, page }) => {
    await app.open('Nearby');
    await expect(page.getByRole('button', { name: RESULT_ROW }).first()).toBeVisible();
    await app.capture('nearby');

    await page.getByRole('button', { name: RESULT_ROW }).first().click();
    await expect(app.getButton('Directions', 'Route')).toBeVisible();
    await app.capture('nearby-place');

    await page.getByRole('radio', { name: app.translate('Pharmacy', 'Apotheke') }).click();
    await page.mouse.move(60, 200);
    await page.mouse.down();
    await page.mouse.move(160, 220, { steps: 4 });
    await page.mouse.up();
    await expect(app.getButton('Search this area', 'Hier suchen')).toBeVisible();
    await app.capture('nearby-pharmacies');
  });

  test('Nearby without results', async ({ app, page }) => {
    await app.stallRequests('/places');
    await app.open('Nearby');
    await expect(page.getByRole('radio', { name: '1 km' })).toBeVisible();
    await app.capture('nearby-loading', { isLoading: true });

    await page.route('**/places?*', (route) => route.fulfill({ json: [] }));
    await page.getByRole('checkbox', { name: app.translate('Open now', 'Jetzt offen') }).click();
    await expect(app.getButton('Search within 1 km', 'Auf 1 km erweitern')).toBeVisible();
    await app.capture('nearby-empty');

    await app.failRequests('/places');
    await app.getButton('Search within 1 km', 'Auf 1 km erweitern').click();
    await expect(app.getButton('Retry', 'Erneut versuchen')).toBeVisible();
    await app.capture('nearby-error');

    await page.context().setOffline(true);
    await expect(app.getText('You are offline', 'Du bist offline')).toBeVisible();
    await app.capture('nearby-offline');
  });
});

test('Nearby without location', async ({ app }) => {
  await app.open('Nearby');
  await expect(app.getText('Showing the city centre', 'Du siehst das Stadtzentrum')).toBeVisible();
  await app.capture('nearby-location-denied');
});

test.describe('with an approximate location', () => {
  test.use({ ...IN_KREUZBERG, geolocation: { ...IN_KREUZBERG.geolocation, accuracy: 2000 } });

  test('Nearby', async ({ app }) => {
    await app.open('Nearby');
    await expect(app.getButton('Open settings', 'Einstellungen öffnen')).toBeVisible();
    await app.capture('nearby-location-approximate');
  });
});
