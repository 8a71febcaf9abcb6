import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const CITY_CENTRE_QUERY = 'lat=52.52&lng=13.405';

/** The horizontal distance between the marker of the search centre and the middle of the map. */
async function getCentreOffset(page: Page) {
  const map = await page.getByRole('group', { name: 'Map of the results' }).boundingBox();
  const marker = await page.getByRole('img', { name: 'Centre of the search' }).boundingBox();
  return map && marker ? Math.abs(marker.x + marker.width / 2 - (map.x + map.width / 2)) : NaN;
}

test('acceptance check 2: without location, Nearby lists the selected category around the city centre', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.getButton('Not now').click();
  await app.getButton('Nearby').click();

  const response = page.waitForResponse(new RegExp(`${CITY_CENTRE_QUERY}.*category=cafe`));
  await page.getByRole('radio', { name: 'Café' }).click();
  const cafes = await (await response).json();

  await expect(app.getText('Showing the city centre').last()).toBeVisible();
  await expect(page.getByRole('button', { name: /Enable location|Open settings/ })).toBeVisible();
  expect(await getCentreOffset(page)).toBeLessThan(2);
  await expect(page.getByRole('button', { name: /min walk/ }).first()).toContainText(cafes[0].name);
});

test.describe('in Hamburg', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: 53.5511, longitude: 9.9937 } });

  test('Nearby falls back to the city centre and says that the user is outside Berlin', async ({
    app,
    page,
  }) => {
    await app.open('Nearby');
    await expect(app.getText('You are outside Berlin.')).toBeVisible();

    const request = page.waitForRequest(/category=cafe/);
    await page.getByRole('radio', { name: 'Café' }).click();

    expect((await request).url()).toContain(CITY_CENTRE_QUERY);
  });
});
