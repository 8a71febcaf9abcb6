import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from 'testing/render-app';

const position = { lat: 52.5163, lng: 13.3924 };

function createStory(title, era, year, overrides) {
  return { id: title, title, type: 'history_story', category: 'history', era, year, ...overrides };
}

const items = [
  { id: 'gate', title: 'Brandenburg Gate' },
  createStory('The Quadriga', 'prussia_empire', 1806, {
    linkedPlaceIds: ['gate', 'removed-place'],
    sources: [{ name: 'City archive', url: 'https://example.org/archive' }],
  }),
  createStory('The Airlift', 'division', 1948, { lat: 52.4841, lng: 13.3874 }),
];

async function renderScreen(name, options) {
  const app = await renderApp(name, { items, ...options });
  await advanceTime(100);
  return app;
}

describe('History', () => {
  it('introduces an era with its years', async () => {
    await renderScreen('History');

    expect(await screen.findByText('1945 – 1989')).toBeOnTheScreen();
    expect(screen.getByText(/^Four sectors, two cities/)).toBeOnTheScreen();
  });

  it('opens a story', async () => {
    await renderScreen('History');

    fireEvent.press(await screen.findByRole('button', { name: /^The Airlift/ }));

    expect(await screen.findByRole('heading', { name: 'The Airlift' })).toBeOnTheScreen();
  });

  it('shows "History near you" when the position is known', async () => {
    await renderScreen('History', { position });

    expect(await screen.findByText('History near you')).toBeOnTheScreen();
  });

  it('leaves out "History near you" without a position', async () => {
    await renderScreen('History');
    await screen.findByText('The Airlift');

    expect(screen.queryByText('History near you')).not.toBeOnTheScreen();
  });

  it('points to the historic places if there is no story', async () => {
    await renderScreen('History', { items: [] });

    expect(await screen.findByRole('button', { name: 'Historic places' })).toBeOnTheScreen();
  });
});

describe('Story', () => {
  const params = { id: 'The Quadriga' };

  it('lists a linked place with its distance', async () => {
    await renderScreen('Story', { params, position });

    expect(
      await screen.findByRole('button', { name: /^Brandenburg Gate.* 990 m/ }),
    ).toBeOnTheScreen();
  });

  it('opens a further source', async () => {
    const { services } = await renderScreen('Story', { params });

    fireEvent.press(await screen.findByRole('link', { name: /^City archive/ }));

    expect(services.openUrl).toHaveBeenCalledWith('https://example.org/archive');
  });

  it('continues with the next story', async () => {
    await renderScreen('Story', { params });

    fireEvent.press(await screen.findByRole('button', { name: /^The Airlift, Next/ }));

    expect(await screen.findByRole('heading', { name: 'The Airlift' })).toBeOnTheScreen();
  });

  it('offers to add the story to an itinerary', async () => {
    await renderScreen('Story', { params });

    fireEvent.press(await screen.findByRole('button', { name: 'Add to itinerary' }));

    expect(await screen.findByRole('button', { name: 'New itinerary' })).toBeOnTheScreen();
  });

  it('opens the map with its preview card for "Show on map"', async () => {
    await renderScreen('Story', { params });

    fireEvent.press(await screen.findByRole('button', { name: 'Show on map' }));

    expect(
      await screen.findByRole('button', { name: /^The Quadriga, History · 1806/ }),
    ).toBeOnTheScreen();
  });
});

describe('HistoryMap', () => {
  it('draws the Wall, labelled approximate', async () => {
    await renderScreen('HistoryMap');

    expect(await screen.findByText('The Wall, approximate')).toBeOnTheScreen();
    expect(screen.getAllByTestId('map-polyline')).not.toHaveLength(0);
  });

  it('keeps only the stories of the chosen era', async () => {
    await renderScreen('HistoryMap', { position });

    fireEvent.press(await screen.findByRole('radio', { name: 'Division' }));
    fireEvent.press(await screen.findByRole('button', { name: 'History near you' }));

    expect(await screen.findByText('The Airlift')).toBeOnTheScreen();
    expect(screen.queryByText('The Quadriga')).not.toBeOnTheScreen();
  });

  it('leaves out the Wall in an era before it', async () => {
    await renderScreen('HistoryMap');

    fireEvent.press(await screen.findByRole('radio', { name: 'Prussia' }));

    expect(screen.queryByTestId('map-polyline')).not.toBeOnTheScreen();
  });

  it('lists the closest stories offline', async () => {
    const { setOnline } = await renderScreen('HistoryMap', { position });
    await setOnline(false);

    fireEvent.press(await screen.findByRole('button', { name: 'History near you' }));

    expect(await screen.findByRole('button', { name: /^The Airlift.* 3\.6 km/ })).toBeOnTheScreen();
  });
});
