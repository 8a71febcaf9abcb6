import { expect, IN_KREUZBERG, test } from '../support/fixtures';
import { serveEmptyFeed } from '../support/serve-feed';

test('history timeline', async ({ app, page }) => {
  await app.open('History');
  const division = page.getByRole('radio', { name: app.translate('Division', 'Teilung') });
  await division.waitFor();
  await app.capture('history');

  await division.click();
  await app.capture('history-division');

  await page.getByRole('radio', { name: app.translate('Reunification', 'Einheit') }).click();
  await app.capture('history-reunification');

  await app.getButton('History map', 'Karte der Geschichte').click();
  await expect(app.getText('The Wall, approximate', 'Mauerverlauf, ungefähr')).toBeVisible();
  await app.capture('history-map');
});

test('history before the first sync', async ({ app, page }) => {
  await app.stallRequests('/feed');
  await app.open('History');
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await app.capture('history-loading', { isLoading: true });

  await serveEmptyFeed(page);
  await page.reload();
  await expect(app.getText('No stories yet', 'Noch keine Geschichten')).toBeVisible();
  await app.capture('history-empty');
});

test.describe('with a position', () => {
  test.use(IN_KREUZBERG);

  test('history near the user', async ({ app }) => {
    await app.open('History');
    await expect(app.getText('History near you', 'Geschichte in deiner Nähe')).toBeVisible();
    await app.capture('history-nearby');
  });

  test('story', async ({ app, context }) => {
    await app.open('Story', { id: 'night-the-wall-opened' });
    const showOnMap = app.getButton('Show on map', 'Auf der Karte zeigen');
    await showOnMap.waitFor();
    await app.capture('story');

    await app.getText('Where it happened', 'Orte der Geschichte').evaluate((heading) => {
      heading.scrollIntoView({ block: 'center' });
    });
    await app.capture('story-places');
    await app.getButton('Next', 'Danach').scrollIntoViewIfNeeded();
    await app.capture('story-end');

    await showOnMap.click();
    await app.capture('history-map-story');
    await app.getButton('History near you', 'Geschichte in deiner Nähe').click();
    await app.capture('history-map-nearby');
    await app.getButton('Close', 'Schließen').click();
    await context.setOffline(true);
    await app.capture('history-map-offline');
  });
});
