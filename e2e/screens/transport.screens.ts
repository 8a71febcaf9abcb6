import { API_URL, expect, IN_KREUZBERG, test } from '../support/fixtures';
import { ALEXANDERPLATZ, HAMBURGER_BAHNHOF } from '../support/places';

const JOURNEY_OPTION = /^\d\d:\d\d – \d\d:\d\d/;

test.describe('with location', () => {
  test.use(IN_KREUZBERG);

  test('search, board and home', async ({ app, page }) => {
    await app.open('Transport');
    await app.getButton('Search stations', 'Haltestelle suchen').click();
    await app.capture('station-search-empty');
    await page.getByRole('searchbox').fill('xqzzy');
    await expect(app.getText('Nothing found', 'Nichts gefunden')).toBeVisible();
    await app.capture('station-search-no-match');
    await page.getByRole('searchbox').fill('alexander');
    await expect(page.getByRole('button', { name: /^Alexanderplatz,/ })).toBeVisible();
    await app.capture('station-search');

    await page.getByRole('button', { name: /^Alexanderplatz,/ }).click();
    await app.capture('board');
    await page.getByRole('checkbox', { name: /^Favou?rite?$/ }).click();
    await page.getByRole('checkbox', { name: 'U-Bahn' }).click();
    await app.capture('board-filtered');
    await app.getButton(/^Line$/, /^Linie$/).click();
    await app.capture('board-line-sheet');
    await app.getButton('Close', 'Schließen').click();
    await page.getByRole('checkbox', { name: 'U-Bahn' }).click();
    await page.getByRole('checkbox', { name: app.translate('Ferry', 'Fähre') }).click();
    await app.capture('board-filtered-empty');

    await app.openTab('Transport', 'Verkehr');
    await expect(page.getByRole('group', { name: /^\w+ (to|Richtung) / }).first()).toBeVisible();
    await app.capture('transport', { isLoading: true });
    await app.getButton('Edit', 'Bearbeiten').click();
    await app.capture('favourites');
    await app.getButton('Remove Alexanderplatz', 'Alexanderplatz entfernen').click();
    await app.capture('favourites-empty');
  });

  test('line info and disruptions', async ({ app, page }) => {
    await app.open('StationBoard', { station: ALEXANDERPLATZ });
    await page.getByRole('checkbox', { name: 'S-Bahn' }).click();
    await app
      .getButton(/^S5 to /, /^S5 Richtung /)
      .first()
      .click();
    await app.capture('trip');
    await app.getButton(/Your stop/, /Dein Halt/).scrollIntoViewIfNeeded();
    await app.capture('trip-stops');
    await app.open('LineInfo', {
      line: {
        name: 'U8',
        product: 'subway',
        color: '#224F86',
        operator: 'Berliner Verkehrsbetriebe',
      },
    });
    await expect(app.getButton('Wittenau')).toBeAttached();
    await app.capture('line-info');
    await app.open('Disruptions');
    await expect(app.getText('Your lines', 'Deine Linien')).toBeVisible();
    await app.capture('disruptions');
  });

  test('planner and journey', async ({ app, page, context }) => {
    await app.open('JourneyPlanner');
    await expect(app.getText('Where to?', 'Wohin geht’s?')).toBeVisible();
    await app.capture('planner-empty');
    await app.getButton(/^To:/, /^Nach:/).click();
    await app.capture('endpoint-search-empty');
    await page.getByRole('searchbox').fill('Karl-Liebknecht');
    await app.capture('endpoint-search');

    await app.open('JourneyPlanner', { to: HAMBURGER_BAHNHOF });
    await expect(app.getButton(JOURNEY_OPTION).first()).toBeVisible();
    await app.capture('planner');
    await app.getButton(/^Leave now$/, /^Jetzt$/).click();
    await app.capture('planner-time-sheet');
    await app.getButton('Close', 'Schließen').click();
    await app.getButton('All transport', 'Alle Verkehrsmittel').click();
    await app.capture('planner-products-sheet');
    await app.getButton('Done', 'Fertig').click();

    await app.getButton(JOURNEY_OPTION).nth(1).click();
    await app.capture('journey');
    await page
      .getByRole('checkbox', { name: app.translate('Save journey', 'Verbindung merken') })
      .click();
    await app
      .getButton(/^\d+ stops$/, /^\d+ Halte$/)
      .first()
      .click();
    await app.capture('journey-stops');
    await context.setOffline(true);
    await expect(app.getText('Live data unavailable', 'Keine Live-Daten')).toBeVisible();
    await app.capture('journey-offline');
    await context.setOffline(false);

    await app.open('RecentJourneys');
    await expect(app.getText('Hamburger Bahnhof')).toBeVisible();
    await app.capture('recent-journeys');
    await app.open('JourneyPlanner');
    await expect(app.getText('Recent searches', 'Zuletzt gesucht')).toBeVisible();
    await app.capture('planner-recent');
  });
});

test('a journey with a cancelled leg', async ({ app, page }) => {
  await page.route(`${API_URL}/transport/journeys?*`, async (route) => {
    const json = await (await route.fetch()).json();
    json.journeys[0].legs.find((leg) => !leg.walking).cancelled = true;
    await route.fulfill({ json });
  });
  await app.open('JourneyPlanner', { from: ALEXANDERPLATZ, to: HAMBURGER_BAHNHOF });
  await app.getButton(JOURNEY_OPTION).first().click();
  await expect(app.getButton('Find alternatives', 'Alternativen')).toBeVisible();
  await app.capture('journey-cancelled');
});

test('transport without location', async ({ app, page }) => {
  await app.open('Transport');
  await expect(page.getByRole('group', { name: /^\w+ (to|Richtung) / }).first()).toBeVisible();
  await app.capture('transport-location-denied', { isLoading: true });
  await app.open('JourneyPlanner', { to: HAMBURGER_BAHNHOF });
  await expect(app.getText('Where from?', 'Von wo aus?')).toBeVisible();
  await app.capture('planner-location-denied');
  await app.open('JourneyPlanner', { from: ALEXANDERPLATZ, to: ALEXANDERPLATZ });
  await expect(app.getText('You are already there', 'Du bist schon da')).toBeVisible();
  await app.capture('planner-same-ends');
  await app.open('Shortcuts');
  await app.getButton(/^Home/, /^Zuhause/).click();
  await page.getByRole('searchbox').fill('Hermannplatz');
  await app
    .getButton(/^Hermannplatz,/)
    .first()
    .click();
  await app.capture('shortcuts');
  await app.open('RecentJourneys');
  await expect(app.getText('No recent journeys', 'Keine Verbindungen gemerkt')).toBeVisible();
  await app.capture('recent-journeys-empty');
});

test('empty board, and board offline', async ({ app, page, context }) => {
  await page.route(`${API_URL}/transport/stops/*/departures*`, (route) =>
    route.fulfill({
      json: { departures: [], fetchedAt: new Date().toISOString(), sourceName: 'Demo timetable' },
    }),
  );
  await app.open('StationBoard', { station: ALEXANDERPLATZ });
  await expect(app.getButton('Plan a journey from here', 'Fahrt von hier planen')).toHaveCount(2);
  await app.capture('board-empty');
  await context.setOffline(true);
  await expect(app.getText('Live data unavailable', 'Keine Live-Daten')).toBeVisible();
  await app.capture('board-offline');
});

const LIVE_SCREENS = [
  ['transport', 'Transport', {}],
  ['board', 'StationBoard', { station: ALEXANDERPLATZ }],
  ['planner', 'JourneyPlanner', { from: ALEXANDERPLATZ, to: HAMBURGER_BAHNHOF }],
  ['disruptions', 'Disruptions', {}],
];

test('loading', async ({ app, page }) => {
  await app.stallRequests('/transport');
  for (const [name, screen, params] of LIVE_SCREENS) {
    await app.open(screen, params);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await app.capture(`${name}-loading`, { isLoading: true });
  }
});

test('errors', async ({ app }) => {
  await app.failRequests('/transport');
  for (const [name, screen, params] of LIVE_SCREENS) {
    await app.open(screen, params);
    await expect(app.getText('Live data unavailable', 'Keine Live-Daten').first()).toBeVisible();
    await app.capture(`${name}-error`);
  }
});
