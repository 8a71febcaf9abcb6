import { API_URL, expect, test } from './support/fixtures';

const ENDED_TITLE = 'Sample: lantern walk by the canal';

test('acceptance check 9: an event that has ended is not listed', async ({ app, page }) => {
  const { items } = await (await page.request.get(`${API_URL}/feed?lang=en`)).json();
  const endedEvent = items.find((item) => item.title === ENDED_TITLE);
  expect(Date.parse(endedEvent.endsAt)).toBeLessThan(Date.now());

  await app.open('Explore');
  await page.getByRole('button', { name: 'Events', exact: true }).click();
  await expect(app.getButton('Sample: ').first()).toBeVisible();
  // The type filter leaves a list so short that all of its rows are mounted.
  await page.getByRole('button', { name: 'Type', exact: true }).click();
  await page.getByRole('radio', { name: new RegExp(`^${endedEvent.category}$`, 'i') }).click();

  await expect(app.getButton(/^Sample: .*, Walk,/).first()).toBeVisible();
  await expect(app.getText('Spreeline is an independent service')).toBeInViewport();
  await expect(app.getButton(ENDED_TITLE)).toHaveCount(0);

  await app.open('PlaceDetail', { id: endedEvent.id });
  await expect(app.getText(/^Ended$/).first()).toBeVisible();
});
