import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createStops, storeItinerary } from 'testing/itinerary-fixtures';
import { advanceTime, renderApp } from 'testing/render-app';

import { getItineraries } from '@/features/itineraries/itinerary-store';

const IMAGE = { url: '/images/gate.webp', thumbnailUrl: '/images/gate-small.webp' };
const GATE = { id: 'gate', title: 'City Gate', images: [IMAGE] };
const CURATED = {
  id: 'first-day',
  lang: 'en',
  title: { en: 'A first day', de: 'Ein erster Tag' },
  teaser: 'The main sights.',
  body: 'Wear good shoes.',
  theme: 'highlights',
  durationMinutes: 150,
  images: [],
  stops: [
    { placeId: 'gate', name: 'City Gate', lat: 52.5163, lng: 13.3777, stayMinutes: 20 },
    { name: 'River bank', lat: 52.52, lng: 13.38, stayMinutes: 60, note: 'Bring a picnic.' },
  ],
};
const FEED = { items: [GATE], itineraries: [CURATED] };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(10);
}

beforeEach(() => jest.spyOn(Image, 'prefetch').mockResolvedValue(true).mockClear());

describe('curated itineraries', () => {
  it('lists title, theme, duration and stop count', async () => {
    await renderApp('Itineraries', FEED);

    const name = /^A first day, Highlights, 2 h 30 min, 2 stops/;
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  it('offers Retry if the feed has never been downloaded', async () => {
    await renderApp('Itineraries', { feed: { getPage: () => Promise.reject(new Error()) } });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('says so if an itinerary has left the feed', async () => {
    await renderApp('ItineraryDetail', { params: { id: 'removed' } });

    expect(await screen.findByText('No longer available')).toBeVisible();
  });

  it('opens a copy in the editor on Personalise', async () => {
    await renderApp('ItineraryDetail', { ...FEED, params: { id: 'first-day' } });

    await pressButton('Personalise');

    expect(await screen.findByRole('button', { name: 'Reorder River bank' })).toBeVisible();
  });

  it('downloads the images of the stops on Personalise', async () => {
    await renderApp('ItineraryDetail', { ...FEED, params: { id: 'first-day' } });

    await pressButton('Personalise');

    expect(Image.prefetch).toHaveBeenCalledWith(
      [
        'https://api.example.org/images/gate-small.webp',
        'https://api.example.org/images/gate.webp',
      ],
      'disk',
    );
  });
});

describe('my itineraries', () => {
  it('links from the empty list to the curated itineraries', async () => {
    await renderApp('MyItineraries', FEED);

    await pressButton('Browse itineraries');

    expect(await screen.findByText('A first day')).toBeVisible();
  });

  it('creates an empty itinerary offline', async () => {
    await renderApp('MyItineraries', { isOnline: false });

    await pressButton('New itinerary');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Sunday');
    await pressButton('Create itinerary');

    expect(await screen.findByText('No stops yet')).toBeVisible();
  });
});

describe('adding a stop', () => {
  async function renderWithItinerary(route, stopCount) {
    const { connection, database, id } = await storeItinerary(createStops(stopCount));
    const params = route === 'AddStop' ? { itineraryId: id } : { id: 'gate' };
    await renderApp(route, { ...FEED, params, connection });
    return { getStops: async () => (await getItineraries(database))[0].stops };
  }

  it.each([
    ['a place from the guide', 'gate', { name: 'City Gate', placeId: 'gate', image: IMAGE }],
    ['a station', 'Alexander', { name: 'Alexanderplatz' }],
  ])('adds %s that a search finds', async (_description, query, expectedStop) => {
    const { getStops } = await renderWithItinerary('AddStop', 0);

    fireEvent.changeText(screen.getByRole('searchbox'), query);
    await advanceTime(1000);
    await pressButton(new RegExp(`^Add ${expectedStop.name}`));

    expect(await getStops()).toMatchObject([expectedStop]);
  });

  it('offers to open the itinerary after "Add to itinerary"', async () => {
    await renderWithItinerary('PlaceDetail', 1);
    await pressButton('Add to itinerary');
    await pressButton('My Saturday, 1 stop');

    await pressButton('Open');

    expect(await screen.findByRole('button', { name: /^2, City Gate/ })).toBeVisible();
  });

  it('refuses the 21st stop from "Add to itinerary"', async () => {
    const { getStops } = await renderWithItinerary('PlaceDetail', 20);

    await pressButton('Add to itinerary');
    await pressButton('My Saturday, 20 stops');

    expect(await screen.findByText(/at most 20 stops/)).toBeVisible();
    expect(await getStops()).toHaveLength(20);
  });

  it('starts a new itinerary with the place', async () => {
    await renderApp('PlaceDetail', { ...FEED, params: { id: 'gate' } });

    await pressButton('Add to itinerary');
    await pressButton('New itinerary');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Sunday');
    await pressButton('Create itinerary');
    await pressButton('Open');

    expect(await screen.findByRole('button', { name: /^1, City Gate/ })).toBeVisible();
  });
});
