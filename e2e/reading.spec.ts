import { expect, test } from './support/fixtures';

const ENGLISH_HEADLINE = /^Sample: New footbridge over the Ringbahn/;
const GERMAN_HEADLINE = /^Beispiel: .*Ringbahn/;

test('acceptance check 8: switching to German in More changes the labels and the news', async ({
  app,
  page,
}) => {
  await app.open('News');
  await expect(page.getByRole('button', { name: ENGLISH_HEADLINE })).toBeVisible();

  await app.openTab('More');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await app.openTab('News');

  await expect(page.getByRole('button', { name: 'Alle Bezirke' })).toBeVisible();
  await expect(page.getByRole('button', { name: GERMAN_HEADLINE })).toBeVisible();
  await expect(page.getByRole('button', { name: ENGLISH_HEADLINE })).toBeHidden();
});

test('acceptance check 12: offline, News shows the cached items and the offline bar', async ({
  app,
  context,
  page,
}) => {
  await app.open('Explore');
  await page.waitForFunction(() => localStorage.settings.includes('lastFeedSync'));

  await context.setOffline(true);
  await app.openTab('News');

  await expect(page.getByRole('button', { name: ENGLISH_HEADLINE })).toBeVisible();
  await expect(
    page.getByRole('status').getByText(/^Offline – last updated .*\d\d:\d\d$/),
  ).toBeVisible();
});

test('an era chip scrolls the timeline to its era', async ({ app, page }) => {
  await app.open('History');

  await page.getByRole('radio', { name: 'Division' }).click();

  await expect(page.getByRole('heading', { name: 'Division' })).toBeInViewport();
  await expect(page.getByRole('button', { name: /^The war ends in/ })).not.toBeInViewport({
    ratio: 0.2,
  });
});

test('the era chips follow the scroll position', async ({ app, page }) => {
  await app.open('History');
  await page.getByRole('heading', { name: 'Beginnings' }).hover();

  await page.mouse.wheel(0, 1200);

  await expect(page.getByRole('radio', { name: 'Prussia' })).toBeChecked();
});
