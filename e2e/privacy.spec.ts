import openApi from '../server/openapi.json';
import { API_URL, expect, IN_KREUZBERG, test } from './support/fixtures';

/** Headers that the browser adds to every request by itself. */
const BROWSER_HEADER = /^(accept|user-agent|referer|origin|sec-|content-type)/;

function findOperation(request) {
  const { pathname } = new URL(request.url());
  const path = Object.keys(openApi.paths).find((template) =>
    new RegExp(`^${template.replace(/\{\w+\}/g, '[^/]+')}$`).test(pathname),
  );
  return openApi.paths[path]?.[request.method().toLowerCase()];
}

function findViolations(request) {
  const url = new URL(request.url());
  const operation = url.origin === API_URL && findOperation(request);
  if (!operation) return [`undocumented request: ${url}`];

  const documentedNames = operation.parameters?.map((parameter) => parameter.name) ?? [];
  return [
    ...[...url.searchParams.keys()].filter((name) => !documentedNames.includes(name)),
    ...Object.keys(request.headers()).filter((name) => !BROWSER_HEADER.test(name)),
    ...(url.search.match(/\b\d\d\.\d{5,}(?!\d*Z)/g) ?? []),
  ].map((violation) => `${violation} in ${url}`);
}

async function walkThroughApp(app, page) {
  const openFirst = (name) => app.getButton(name).first().click();

  await app.launch();
  await openFirst('Allow location');
  await openFirst(/^Nearby/);
  await expect(app.getButton(/\(Sample\),/).first()).toBeVisible();
  await app.openTab('Explore');
  await openFirst(/^Nightlife/);
  await openFirst(/^Berghain/);
  await openFirst('Directions');
  await openFirst(/^\d\d:\d\d – \d\d:\d\d/);
  await openFirst(/^About line/);
  await expect(app.getButton(/Your stop/)).toBeAttached();

  await app.open('Transport');
  await openFirst(/^All departures at/);
  await openFirst('Plan a journey from here');
  await openFirst(/^To:/);
  await page.getByRole('searchbox').fill('Oranienstr');
  await openFirst(/^Oranienstraße/);
  await expect(app.getButton(/^\d\d:\d\d – \d\d:\d\d/).first()).toBeVisible();

  await app.openTab('News');
  await openFirst(/^Sample: /);
  await app.openTab('Map');
  await expect(app.getButton(/places, zoom in/).first()).toBeVisible();
  await app.open('Itineraries');
  await openFirst(/^Along the Wall/);
  await openFirst('Personalise');
  await expect(app.getButton(/^Reorder/).first()).toBeVisible();
}

test.use({ ...IN_KREUZBERG, geolocation: { latitude: 52.499512, longitude: 13.422287 } });

test('the app calls only our server, with documented parameters and rounded coordinates', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) => {
    const isPreviewFile =
      new URL(request.url()).origin === baseURL || request.url().startsWith('data:');
    if (!isPreviewFile) requests.push(request);
  });

  await walkThroughApp(app, page);

  expect(requests.flatMap(findViolations)).toEqual([]);
  const operationIds = new Set(requests.map((request) => findOperation(request).operationId));
  expect(operationIds.size).toBeGreaterThanOrEqual(11);
});
