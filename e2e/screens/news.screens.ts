import { expect, test } from '../support/fixtures';
import { serveEmptyFeed } from '../support/serve-feed';

test('news list', async ({ app, page, context }) => {
  await app.open('News');
  const articles = page.getByRole('button', { name: /^(Sample|Beispiel)/ });
  await expect(articles.first()).toBeVisible();
  await app.capture('news');

  await articles.nth(1).click();
  await expect(page.getByRole('link', { name: /original/i })).toBeVisible();
  await page.getByRole('link', { name: /back$/ }).click();
  await articles.nth(2).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await app.capture('news-scrolled');

  await app.getButton('All districts', 'Alle Bezirke').click();
  await app.capture('news-districts');
  await page.getByRole('radio', { name: 'Lichtenberg' }).click();
  await context.setOffline(true);
  await expect(app.getText('Offline –')).toBeVisible();
  await app.capture('news-offline');
});

test('news article', async ({ app, page }) => {
  await app.open('NewsArticle', { id: 'sample-ring-bridge' });
  await app.getButton('Share', 'Teilen').waitFor();
  await app.capture('news-article');
  await page.getByRole('link', { name: /original/i }).evaluate((link) => {
    link.scrollIntoView({ block: 'center' });
  });
  await app.capture('news-article-end');

  await app.open('NewsArticle', { id: 'sample-pickpockets' });
  await app.getButton('Share', 'Teilen').waitFor();
  await app.capture('news-article-teaser-only');

  await app.open('NewsArticle', { id: 'removed-article' });
  await expect(app.getText('No longer available', 'Nicht mehr verfügbar')).toBeVisible();
  await app.capture('news-article-removed');
});

test('news before the first sync', async ({ app, page }) => {
  await app.stallRequests('/feed');
  await app.open('News');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.capture('news-loading', { isLoading: true });

  await app.failRequests('/feed');
  await page.reload();
  await expect(app.getText('Not downloaded yet', 'Noch nicht geladen')).toBeVisible();
  await app.capture('news-not-downloaded');

  await serveEmptyFeed(page);
  await app.getButton('Retry', 'Erneut versuchen').click();
  await expect(app.getText('No news yet', 'Noch keine Meldungen')).toBeVisible();
  await app.capture('news-empty');
});
