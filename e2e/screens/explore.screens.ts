import type { Locator, Page } from '@playwright/test';

import { expect, IN_KREUZBERG, test } from '../support/fixtures';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

function scrollToCentre(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 420);
  await page.mouse.wheel(0, distance);
}

test.describe('with a location', () => {
  test.use(IN_KREUZBERG);

  test('explore', async ({ app, page, context }) => {
    const getHeading = (english, german) =>
      page.getByRole('heading', { name: app.translate(english, german), exact: true });
    await app.open('Explore');
    await expect(app.getButton(/\d+ ideas/, /\d+ Ideen/)).toBeVisible();
    await app.capture('explore');

    await scrollToTop(getHeading('Itineraries', 'Touren'));
    await app.capture('explore-itineraries');
    await scrollToTop(getHeading('Around the city', 'Quer durch die Stadt'));
    await app.capture('explore-categories');

    await scrollToCentre(app.getButton('Search places', 'Orte, Events'));
    await context.setOffline(true);
    await expect(app.getText('Offline –')).toBeVisible();
    await app.capture('explore-offline');
  });

  test('weekend', async ({ app, page }) => {
    await app.open('Weekend', { dateFilter: { kind: 'nextWeekend' } });
    await expect(app.getText('Editors’ picks', 'Tipps der Redaktion')).toBeVisible();
    await app.capture('weekend');
    await scrollDown(page, 620);
    await app.capture('weekend-days');
    await scrollDown(page, 20_000);
    await app.capture('weekend-venues');

    await page.getByRole('radio', { name: app.translate('Map', 'Karte') }).click();
    await app.capture('weekend-map');
    await page.getByRole('radio', { name: app.translate('List', 'Liste') }).click();

    await app.getButton('Pick a date', 'Datum wählen').click();
    await app.capture('weekend-date-sheet');
    await page
      .getByRole('radio', { name: app.translate(/^Saturday/, /^Samstag/) })
      .last()
      .click();
    await page.getByRole('checkbox', { name: app.translate('Indoor', 'Drinnen') }).click();
    await page.getByRole('checkbox', { name: /^Famil(y|ie)$/ }).click();
    await app.capture('weekend-rainy-saturday');

    await app.getButton('All districts', 'Alle Bezirke').click();
    await page.getByRole('radio', { name: 'Reinickendorf' }).click();
    await expect(app.getButton('Reset filters', 'Filter zurücksetzen')).toBeVisible();
    await app.capture('weekend-no-match');
  });

  test('category lists', async ({ app, page }) => {
    await app.open('ContentList', { section: 'events' });
    await expect(app.getButton('Sample: ', 'Beispiel: ').first()).toBeVisible();
    await app.capture('events');

    await app.open('ContentList', { section: 'nightlife' });
    await page
      .getByRole('checkbox', { name: app.translate('Nearest first', 'Nach Entfernung') })
      .click();
    await app.capture('nightlife');

    await page.getByRole('radio', { name: app.translate('Map', 'Karte') }).click();
    await page.locator('.leaflet-container').getByLabel('Eschenbräu').click();
    await app.capture('nightlife-map');
  });

  test('place detail', async ({ app }) => {
    await app.open('PlaceDetail', { id: 'reichstag' });
    await expect(app.getButton('Directions', 'Route')).toBeVisible();
    await app.capture('place');
    await scrollToCentre(app.getText('Nearest stations', 'Nächste Haltestellen'));
    await app.capture('place-stations');

    await app.open('PlaceDetail', { id: 'dinosaurs-on-a-rainy-day' });
    await scrollToCentre(app.getText('Opening hours', 'Öffnungszeiten'));
    await app.capture('place-hours');
  });

  test('event detail', async ({ app }) => {
    await app.open('PlaceDetail', { id: 'sample-secret-reading' });
    await expect(app.getButton('Website')).toBeVisible();
    await app.capture('event-without-position');

    await app.open('PlaceDetail', { id: 'sample-lantern-walk' });
    await expect(app.getText('Ended', 'Vorbei')).toBeVisible();
    await app.capture('event-ended');

    await app.open('PlaceDetail', { id: 'removed-item' });
    await expect(app.getText('No longer available', 'Nicht mehr verfügbar')).toBeVisible();
    await app.capture('place-missing');
  });
});

test('before the first sync', async ({ app, page }) => {
  await app.stallRequests('/feed');
  await app.open('Weekend');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.capture('weekend-loading', { isLoading: true });

  await app.failRequests('/feed');
  await app.open('ContentList', { section: 'flea_market' });
  await expect(app.getButton('Retry', 'Erneut versuchen')).toBeVisible();
  await app.capture('category-not-downloaded');

  await app.open('Explore');
  await expect(app.getText('Not downloaded yet', 'Noch nicht geladen')).toBeVisible();
  await app.capture('explore-not-downloaded');
  await scrollDown(page, 600);
  await app.capture('explore-not-downloaded-sections');
});
