import { fireEvent, screen } from '@testing-library/react-native';
import { createFeedPage } from 'testing/content-fixtures';
import { createWeeklyHours } from 'testing/opening-hours-fixtures';
import { advanceTime, NOW, renderApp } from 'testing/render-app';

import { HOUR_MS } from '@/lib/berlin-time';

const station = {
  stopId: '900100025',
  name: 'Brandenburger Tor',
  lat: 52.5165,
  lng: 13.3811,
  products: ['subway'],
  lines: [{ name: 'U5', color: '#7E5330', product: 'subway' }],
  distanceMeters: 240,
};
const museum = {
  id: 'museum',
  title: 'Toy museum',
  address: 'Musterstraße 1',
  nearestStations: [station],
  ...createWeeklyHours([2, 3, 4, 5, 6], '10:00', '18:00'),
};

async function renderPlace(item, otherItems: object[] = [], now = NOW) {
  const items = [item, ...otherItems];
  const app = await renderApp('PlaceDetail', { params: { id: item.id }, items, now });
  await screen.findByRole('heading', { name: item.title });
  return app;
}

it('says until when a venue is open', async () => {
  await renderPlace(museum);

  expect(screen.getByText('Open until 18:00')).toBeOnTheScreen();
});

it('lists the hours of the week from today, with equal days together', async () => {
  await renderPlace(museum);

  const labels = screen.getAllByText(/^(Today|Saturday|Sun – Mon|Tue – Thu|10:00 – 18:00|Closed)$/);

  expect(labels.map((label) => label.props.children).join(' | ')).toBe(
    'Today | 10:00 – 18:00 | Saturday | 10:00 – 18:00 | Sun – Mon | Closed | Tue – Thu | 10:00 – 18:00',
  );
});

it('shows the hours as text and no opening state beyond the published intervals', async () => {
  await renderPlace(museum, [], Date.parse('2027-03-02T12:00+01:00'));

  expect(screen.getByText('Tue, Wed, Thu, Fri, Sat 10:00–18:00')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Open|Closed)\b/)).toBeNull();
});

it('opens the board of a nearest station', async () => {
  const { services } = await renderPlace(museum);

  fireEvent.press(screen.getByRole('button', { name: /^Brandenburger Tor, U5/ }));
  await advanceTime(0);

  expect(services.transport.getBoard).toHaveBeenCalledWith(station.stopId, expect.anything());
});

it('shares the title, address and source', async () => {
  const { services } = await renderPlace(museum);

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(services.share).toHaveBeenCalledWith(
    'Toy museum\nMusterstraße 1\nhttps://example.org/source',
  );
});

it('opens the source', async () => {
  const { services } = await renderPlace(museum);

  fireEvent.press(screen.getByRole('link', { name: 'Source: Sample desk' }));

  expect(services.openUrl).toHaveBeenCalledWith('https://example.org/source');
});

it('links back to the stories that name the place', async () => {
  const story = { type: 'history_story', category: 'history', year: 1900 };
  const otherItems = [
    { ...story, id: 'linked', title: 'Linked story', linkedPlaceIds: ['museum'] },
    { ...story, id: 'unrelated', title: 'Unrelated story', linkedPlaceIds: ['other'] },
  ];

  await renderPlace(museum, otherItems);

  expect(await screen.findByRole('button', { name: /^Linked story/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unrelated story/ })).toBeNull();
});

describe('an event', () => {
  const event = {
    id: 'event',
    type: 'event',
    category: 'music',
    title: 'Concert',
    address: 'Hinterhof 2',
    startsAt: '2027-01-16T20:00+01:00',
  };

  it('links to its places', async () => {
    await renderPlace({ ...event, linkedPlaceIds: ['museum'] }, [museum]);

    expect(await screen.findByRole('button', { name: /^Toy museum/ })).toBeOnTheScreen();
  });

  it('has its address but no map or directions without coordinates', async () => {
    await renderPlace({ ...event, lat: undefined, lng: undefined });

    expect(screen.getByText('Hinterhof 2')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Directions' })).toBeNull();
  });

  it('is marked once it has ended', async () => {
    await renderPlace({ ...event, startsAt: '2027-01-14T20:00+01:00' });

    expect(screen.getByText('Ended')).toBeOnTheScreen();
  });
});

it('shows the saved copy of a place that has left the feed', async () => {
  const { services, setAppState } = await renderPlace(museum);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Save Toy museum' }));
  await screen.findByRole('checkbox', { name: 'Save Toy museum', checked: true });
  services.feed.getPage.mockResolvedValue(createFeedPage({ removedIds: ['museum'] }));

  await setAppState('background');
  jest.setSystemTime(NOW + HOUR_MS);
  await setAppState('active');

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  expect(screen.getByText('Musterstraße 1')).toBeOnTheScreen();
});

it('explains an item that is neither in the feed nor saved', async () => {
  await renderApp('PlaceDetail', { params: { id: 'removed' } });

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});
