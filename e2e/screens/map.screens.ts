import { expect, IN_KREUZBERG, test } from '../support/fixtures';

test('Map', async ({ app, page }) => {
  await app.open('Map');
  await expect(app.getButton('places, zoom in', 'Orte, vergrößern').nth(5)).toBeVisible();
  await app.capture('map');

  await app.getButton('List what is in view', 'Kartenausschnitt als Liste').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await app.capture('map-list');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: / · Mitte$/ })
    .first()
    .click();
  await app.capture('map-place');
});

test('Map stop search', async ({ app, page }) => {
  await app.open('Map');
  await app.getButton('Search the map', 'Karte durchsuchen').click();
  await app.capture('map-search-start');

  await page.getByRole('searchbox').fill('Alexanderplatz');
  const stop = page.getByRole('button', { name: /^Alexanderplatz, [US]\d/ }).first();
  await expect(stop).toBeVisible();
  await app.capture('map-search');

  await stop.click();
  await expect(app.getButton('Departures', 'Abfahrten')).toBeVisible();
  await app.capture('map-station');
});

test('Map address search', async ({ app, page }) => {
  await app.open('Map');
  await app.getButton('Search the map', 'Karte durchsuchen').click();
  await page.getByRole('searchbox').fill('qqqqq');
  await app.capture('map-search-empty');

  await page.getByRole('searchbox').fill('Skalitzer Str. 18');
  await app.getButton('Skalitzer Straße 18').click();
  await expect(app.getButton('Directions', 'Route')).toBeVisible();
  await app.capture('map-address');
});

test.describe('with location', () => {
  test.use(IN_KREUZBERG);

  test('Map disruptions', async ({ app, page }) => {
    await app.open('Map');
    await page.getByRole('checkbox', { name: app.translate('Places', 'Orte') }).click();
    await page.getByRole('checkbox', { name: 'Events' }).click();
    await app
      .getButton('Disruption at Kottbusser Tor', 'Störung: Kottbusser Tor')
      .dispatchEvent('click');
    await expect(app.getButton('Details')).toBeVisible();
    await app.capture('map-disruption');

    await page.getByRole('checkbox', { name: app.translate('Places', 'Orte') }).click();
    await page.context().setOffline(true);
    await expect(app.getText('Live data unavailable', 'Keine Live-Daten')).toBeVisible();
    await app.capture('map-offline');
  });
});
