import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from 'testing/render-app';

const items = [
  ...['A', 'B', 'C', 'D'].map((letter) => ({ id: letter, title: `Wall site ${letter}` })),
  { id: 'event', type: 'event', title: 'Wall concert', body: 'The event page.' },
  { id: 'news', type: 'news', title: 'Wall news', body: 'The news page.' },
  { id: 'story', type: 'history_story', title: 'Wall story', body: 'The story page.' },
  { id: 'essential', type: 'essential', title: 'Wall tips', body: 'The essential page.' },
];

const itineraries = [
  {
    id: 'walk',
    lang: 'en',
    title: { en: 'Wall walk', de: 'Mauerweg' },
    teaser: 'A walk.',
    body: 'The itinerary page.',
    theme: 'history',
    durationMinutes: 60,
    images: [],
    stops: [{ name: 'Bösebrücke', lat: 52.5547, lng: 13.3986, stayMinutes: 60 }],
  },
];

async function renderSearch() {
  const app = await renderApp('Search', { items, itineraries });
  await advanceTime(100);
  return app;
}

async function typeQuery(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(100);
}

it('searches for a suggestion', async () => {
  await renderSearch();

  fireEvent.press(screen.getByRole('button', { name: 'Wall' }));

  expect(await screen.findByText('Wall story')).toBeOnTheScreen();
});

it('shows the three best results of a group', async () => {
  await renderSearch();

  await typeQuery('wall');

  expect(screen.getAllByText(/^Wall site/)).toHaveLength(3);
});

it('lists the whole group for "Show all"', async () => {
  await renderSearch();
  await typeQuery('wall');

  fireEvent.press(screen.getByRole('button', { name: 'Places, Show all 4' }));
  await advanceTime(100);

  expect(screen.getAllByText(/^Wall site/)).toHaveLength(4);
});

it.each([
  ['Wall concert', 'The event page.'],
  ['Wall news', 'The news page.'],
  ['Wall story', 'The story page.'],
  ['Wall tips', 'The essential page.'],
  ['Wall walk', 'The itinerary page.'],
])('opens the page of "%s"', async (title, body) => {
  await renderSearch();
  await typeQuery(title);

  fireEvent.press(screen.getByText(title));

  expect(await screen.findByText(body)).toBeOnTheScreen();
});

it('says so when it has corrected a typo', async () => {
  await renderSearch();

  await typeQuery('consert');

  expect(screen.getByText(/^No exact match/)).toBeOnTheScreen();
});

it('searches offline', async () => {
  const { setOnline } = await renderSearch();
  await setOnline(false);

  await typeQuery('story');

  expect(screen.getByText('Wall story')).toBeOnTheScreen();
});

it('offers the station search if nothing is found', async () => {
  await renderSearch();

  await typeQuery('xylophone');

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Find a station' })).toBeOnTheScreen();
});
