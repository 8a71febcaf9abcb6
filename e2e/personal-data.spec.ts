import { expect, test } from './support/fixtures';
import { personaliseWallItinerary } from './support/itineraries';

const DARK_BACKGROUND = 'rgb(15, 16, 18)';
const DARK_SURFACE = 'rgb(28, 29, 33)';
const LIGHT_COLORS = ['rgb(246, 245, 241)', 'rgb(255, 255, 255)', 'rgb(235, 234, 229)'];

async function expectEmptyLists(app) {
  const lists = [
    ['Saved places', 'Gemerkte Orte', 'No saved places', 'Keine Orte gemerkt'],
    ['My itineraries', 'Meine Touren', 'No itineraries of your own', 'Keine eigenen Touren'],
    ['Recent journeys', 'Letzte Verbindungen', 'No recent journeys', 'Keine Verbindungen gemerkt'],
  ];
  for (const [englishRow, germanRow, englishHeading, germanHeading] of lists) {
    await app.openTab('More', 'Mehr');
    await app.getButton(englishRow, germanRow).click();
    await expect(app.getText(englishHeading, germanHeading)).toBeVisible();
  }
}

/** The stops' names in list order, read from their drag handles. */
function getStopNames(page) {
  return page
    .getByRole('button', { name: /^Reorder / })
    .evaluateAll((handles) => handles.map((handle) => handle.ariaLabel.replace('Reorder ', '')));
}

async function getCentre(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The background colours of the visible elements that are at least half as wide as the screen. */
function getLargeBackgroundColors(page) {
  return page.locator('div').evaluateAll((elements) =>
    elements
      .filter((element) => element.offsetWidth > innerWidth / 2 && element.offsetHeight > 0)
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => getComputedStyle(element).backgroundColor),
  );
}

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('acceptance check 1: a fresh install is in German, with empty lists', async ({ app }) => {
    await app.launch();
    await expect(app.getText('Welcome to Berlin', 'Willkommen in Berlin')).toBeVisible();
    await app.getButton('Not now', 'Jetzt nicht').click();

    await expectEmptyLists(app);
  });
});

test('acceptance check 6: a dragged stop keeps its position after a restart', async ({
  app,
  page,
}) => {
  await personaliseWallItinerary(app);
  await expect(app.getText('estimate')).toHaveCount(0);
  const [first, second, third, ...others] = await getStopNames(page);
  const expectedNames = [third, first, second, ...others];
  const source = await getCentre(app.getButton(`Reorder ${third}`));
  const target = await getCentre(app.getButton(`Reorder ${first}`));

  await page.mouse.move(source.x, source.y);
  await page.mouse.down();
  // The handle reacts after the browser's press delay.
  await page.waitForTimeout(300);
  await page.mouse.move(target.x, target.y - 20, { steps: 20 });
  await page.mouse.up();
  await expect.poll(() => getStopNames(page)).toEqual(expectedNames);

  // The list updates before the write. SQLite runs in order, so a later read shows that it is done.
  await app.getButton(`1, ${third}, 10:00`).click();
  await app.getButton('About this place').click();
  await expect(app.getText('Nearest stations')).toBeVisible();

  await app.open('MyItineraries');
  await app.getButton('Along the Wall').click();
  await expect.poll(() => getStopNames(page)).toEqual(expectedNames);
});

test('acceptance check 7: the 21st stop is refused with the limit message', async ({ app }) => {
  await personaliseWallItinerary(app);
  await app.getButton('Add a stop').click();
  const suggestion = app.getButton(/^Add .*,/).first();
  for (let stopCount = 7; stopCount <= 20; stopCount++) {
    await suggestion.click();
    await expect(app.getText(`${stopCount} of 20 stops`)).toBeVisible();
  }

  await suggestion.click();

  await expect(app.getText('An itinerary can have at most 20 stops')).toBeVisible();
  await expect(app.getText('20 of 20 stops')).toBeVisible();
});

test('acceptance check 10: every tab has dark colours in the dark theme', async ({ app, page }) => {
  await app.open('More');
  await page.getByRole('radio', { name: 'Dark' }).click();

  for (const tab of ['Explore', 'Transport', 'News', 'Map', 'More']) {
    await app.openTab(tab);
    await expect(page.getByRole('tab', { name: tab })).toHaveAttribute('aria-selected', 'true');
    await expect(page.getByRole('progressbar').first()).not.toBeInViewport();
    const colors = await getLargeBackgroundColors(page);

    expect(colors, tab).toEqual(expect.arrayContaining([DARK_BACKGROUND, DARK_SURFACE]));
    expect(
      colors.filter((color) => LIGHT_COLORS.includes(color)),
      tab,
    ).toEqual([]);
  }
});

test('acceptance check 11: Clear all my data returns to onboarding with empty lists', async ({
  app,
  page,
}) => {
  await personaliseWallItinerary(app);
  await app.open('PlaceDetail', { id: 'brandenburg-gate' });
  await page.getByRole('checkbox', { name: 'Save Brandenburg Gate' }).click();
  await expect(page.getByRole('checkbox', { name: 'Save Brandenburg Gate' })).toBeChecked();
  await app.open('More');
  await expect(app.getButton('Saved places, 1')).toBeVisible();

  page.once('dialog', (dialog) => dialog.accept());
  await app.getButton('Clear all my data').click();

  await expect(app.getText('Welcome to Berlin')).toBeVisible();
  await app.getButton('Not now').click();
  await expectEmptyLists(app);
});
