import { expect, test } from '../support/fixtures';
import { personaliseWallItinerary } from '../support/itineraries';

test('curated itineraries', async ({ app, page, context }) => {
  await app.open('Itineraries');
  const card = app.getButton(/^Along the Wall/, /Mauer/).first();
  await expect(card).toBeVisible();
  await app.capture('itineraries');

  await card.click();
  await app.capture('itinerary-detail');
  await app.getButton(/^4, .*stay/, /^4, .*vor Ort/).scrollIntoViewIfNeeded();
  await app.capture('itinerary-detail-stops');

  await page.getByRole('link', { name: /back/i }).click();
  await context.setOffline(true);
  await expect(app.getText(/^Offline/)).toBeVisible();
  await app.capture('itineraries-offline');
});

test('curated itineraries before the first download', async ({ app }) => {
  await app.stallRequests('/feed');
  await app.open('Itineraries');
  await expect(app.getButton('My itineraries', 'Meine Touren')).toBeVisible();
  await app.capture('itineraries-loading', { isLoading: true });

  await expect(app.getButton('Retry', 'Erneut versuchen')).toBeVisible();
  await app.capture('itineraries-error');
});

test('itinerary editor', async ({ app, page, context }) => {
  const closeSheet = () => app.getButton(/^Close$/, /^Schließen$/).click();
  await personaliseWallItinerary(app);
  await expect(app.getText('Copied', 'kopiert')).toBeHidden();
  await app.capture('itinerary-editor');

  await page.getByRole('button', { name: /^2, .*\d\d:\d\d/ }).click();
  await app.capture('itinerary-stop');
  await closeSheet();

  await app.getButton('Starts 10:00', 'Start 10:00').click();
  await app.capture('itinerary-start');
  await page.getByLabel(app.translate('Start time', 'Startzeit')).fill('21:00');
  await page
    .getByRole('checkbox', { name: app.translate('specific day', 'bestimmten Tag') })
    .click();
  await app.capture('itinerary-start-date');
  await closeSheet();
  await context.setOffline(true);
  await app.capture('itinerary-editor-offline');

  await app.getButton('Itinerary options', 'Optionen für die Tour').click();
  await app.capture('itinerary-menu');
  await app.getButton('Rename', 'Umbenennen').click();
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill(
      app.translate(
        'Saturday along the Wall with Grandma and Grandpa',
        'Langer Samstag an der Mauer mit Oma und Opa',
      ),
    );
  await app.capture('itinerary-rename');
  await app.getButton('Done', 'Fertig').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await context.setOffline(false);

  await app.openTab('More', 'Mehr');
  await app.getButton('My itineraries', 'Meine Touren').click();
  await app.capture('my-itineraries');
});

test('a new itinerary', async ({ app, page, context }) => {
  await app.open('MyItineraries');
  await expect(app.getText('No itineraries of your own', 'Keine eigenen Touren')).toBeVisible();
  await app.capture('my-itineraries-empty');

  await app.getButton('New itinerary', 'Neue Tour').click();
  await app.getButton('Create itinerary', 'Tour anlegen').click();
  await app.capture('itinerary-name-error');
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill(app.translate('My Saturday', 'Mein Samstag'));
  await app.getButton('Create itinerary', 'Tour anlegen').click();
  await expect(app.getText('No stops yet', 'Noch keine Stopps')).toBeVisible();
  await app.capture('itinerary-editor-empty');

  await app.getButton('Add a stop', 'Stopp hinzufügen').click();
  await app
    .getButton(/^Add .*,/, /hinzufügen,/)
    .first()
    .click();
  await app.capture('add-stop');
  await page.getByRole('searchbox').fill('Kottbusser');
  await expect(app.getText('Stations and addresses', 'Haltestellen und Adressen')).toBeVisible();
  await app.capture('add-stop-search');
  await page.getByRole('searchbox').fill('qqqxxx');
  await expect(app.getText('Nothing found', 'Nichts gefunden')).toBeVisible();
  await app.capture('add-stop-no-results');
  await context.setOffline(true);
  await page.getByRole('searchbox').fill('Museum');
  await app.getButton('Retry', 'Erneut versuchen').scrollIntoViewIfNeeded();
  await app.capture('add-stop-offline');
});

test('add to itinerary', async ({ app }) => {
  await personaliseWallItinerary(app);
  await app.open('PlaceDetail', { id: 'brandenburg-gate' });
  await app.getButton('Add to itinerary', 'Zur Tour hinzufügen').click();
  await app.capture('add-to-itinerary');
});
