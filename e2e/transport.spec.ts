import { expect, test } from './support/fixtures';
import { ALEXANDERPLATZ } from './support/places';

const AMBER = 'rgb(149, 88, 0)';
const RED = 'rgb(194, 32, 32)';
const DEPARTURE_ROW = /^\w+ to /;
const JOURNEY_OPTION = /^\d\d:\d\d – \d\d:\d\d/;

test.describe('on a screen tall enough for a whole board', () => {
  test.use({ viewport: { width: 390, height: 6000 } });

  test('acceptance check 3: a board colours delays and strikes a cancelled departure through', async ({
    app,
    page,
  }) => {
    await app.open('Transport');
    await app.getButton('Search stations').click();
    await page.getByRole('searchbox').fill('alexnderplatz');
    await app.getButton(/^Alexanderplatz,/).click();

    await expect(app.getText(/^ → .* \+2 min$/).first()).toHaveCSS('color', AMBER);
    await expect(app.getText(/^ → .* \+6 min$/).first()).toHaveCSS('color', RED);
    const cancelledRow = app.getButton(/, Cancelled/).first();
    await expect(cancelledRow.getByText(/^\d\d:\d\d$/)).toHaveCSS(
      'text-decoration-line',
      'line-through',
    );
  });
});

test('acceptance check 4: offline, a board shows Retry and no departures', async ({
  app,
  context,
}) => {
  await app.open('Transport');
  const stationCard = app.getButton(/^All departures at/).first();
  await expect(stationCard).toBeVisible();

  await context.setOffline(true);
  await stationCard.click();

  await expect(app.getText('No connection')).toBeVisible();
  await expect(app.getText('Live data unavailable')).toBeVisible();
  await expect(app.getButton('Retry')).toBeVisible();
  await expect(app.getButton(DEPARTURE_ROW)).toHaveCount(0);
});

test('a board returns by itself after a reconnect', async ({ app, context }) => {
  await app.open('StationBoard', { station: ALEXANDERPLATZ });
  await expect(app.getButton(DEPARTURE_ROW).first()).toBeVisible();
  await context.setOffline(true);
  await expect(app.getButton('Retry')).toBeVisible();

  await context.setOffline(false);

  await expect(app.getButton(DEPARTURE_ROW).first()).toBeVisible();
});

test('acceptance check 5: a journey between two stops is drawn with dashed walks', async ({
  app,
  page,
}) => {
  await app.open('Transport');
  await app.getButton('Plan journey').click();
  // A bus stop as the start makes every option begin with a walk.
  for (const [field, stop] of [
    [/^From:/, 'Rio-Reiser-Platz'],
    [/^To:/, 'Zoologischer Garten'],
  ]) {
    await app.getButton(field).click();
    await page.getByRole('searchbox').fill(stop);
    await app
      .getButton(new RegExp(`^${stop},`))
      .first()
      .click();
  }
  const options = app.getButton(JOURNEY_OPTION);
  await expect(options).toHaveCount(5);

  await options.first().click();

  const map = page.getByRole('group', { name: 'Map of the journey' });
  await expect(map.locator('path[stroke-dasharray]').first()).toBeAttached();
  await expect(
    map.locator('path[stroke-width="5"]:not([stroke-dasharray])').first(),
  ).toBeAttached();
});
