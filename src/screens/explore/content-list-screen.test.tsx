import { fireEvent, screen } from '@testing-library/react-native';
import { createWeeklyHours } from 'testing/opening-hours-fixtures';
import { advanceTime, renderApp } from 'testing/render-app';

import { MINUTE_MS } from '@/lib/berlin-time';

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const getListedTitles = () =>
  screen
    .queryAllByRole('checkbox', { name: /^Save / })
    .map((button) => button.props.accessibilityLabel.replace('Save ', ''));

describe('a category', () => {
  const items = [
    { id: 'pub', title: 'Zum Anker', subcategory: 'pub', lat: 52.5, lng: 13.42 },
    { id: 'bar', title: 'Bar Fünf', ...createWeeklyHours([5], '20:00', '03:00') },
    { id: 'club', title: 'Äther', ...createWeeklyHours([6], '23:00', '08:00') },
  ].map((item) => ({ category: 'nightlife', subcategory: item.id, ...item }));
  const params = { section: 'nightlife' };

  async function renderNightlife(options = {}) {
    const app = await renderApp('ContentList', { params, items, ...options });
    await screen.findByText('Zum Anker');
    return app;
  }

  it('is sorted by title, with umlauts beside their base letter', async () => {
    await renderNightlife();

    expect(getListedTitles()).toEqual(['Äther', 'Bar Fünf', 'Zum Anker']);
  });

  it('puts the nearest venue first on request', async () => {
    await renderNightlife({ position: { lat: 52.4995, lng: 13.4222 } });

    press('checkbox', 'Nearest first');

    expect(getListedTitles()[0]).toBe('Zum Anker');
  });

  it('does not offer nearest first without a position', async () => {
    await renderNightlife();

    expect(screen.queryByRole('checkbox', { name: 'Nearest first' })).toBeNull();
  });

  it('counts the hours after midnight as open now', async () => {
    await renderNightlife({ now: Date.parse('2027-01-16T02:30+01:00') });

    press('checkbox', 'Open now');

    expect(getListedTitles()).toEqual(['Bar Fünf']);
  });

  it('says how many venues Open now leaves out for unknown hours', async () => {
    await renderNightlife();

    press('checkbox', 'Open now');

    expect(screen.getByText('1 place without confirmed hours is not shown.')).toBeOnTheScreen();
  });

  it('opens a venue from its pin and preview card', async () => {
    await renderNightlife();
    press('radio', 'Pub');
    press('radio', 'Map');
    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });
    const region = { latitude: 52.5, longitude: 13.42, latitudeDelta: 0.05, longitudeDelta: 0.05 };
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);

    fireEvent.press(await screen.findByTestId('map-marker'));
    press('button', /^Zum Anker, Pub/);

    expect(await screen.findByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  });

  it('keeps its rows offline, below the offline bar', async () => {
    const { setOnline } = await renderNightlife();

    await setOnline(false);

    expect(screen.getByText('Offline – last updated 17:42')).toBeOnTheScreen();
    expect(getListedTitles()).toHaveLength(3);
  });

  it('offers Retry if the feed was never downloaded', async () => {
    const feed = { getPage: () => Promise.reject(new Error('Test failure')) };

    await renderApp('ContentList', { params, feed });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('explains an empty category', async () => {
    await renderApp('ContentList', { params });

    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });
});

describe('events', () => {
  const items = [
    { title: 'Autumn race', startsAt: '2027-09-26T09:00+02:00' },
    { title: 'Finished talk', startsAt: '2027-01-15T10:00+01:00' },
    { title: 'Market', ...createWeeklyHours([4], '09:00', '15:00') },
    { title: 'Reading', startsAt: '2027-01-15T14:45+01:00' },
    { title: 'Concert', startsAt: '2027-01-16T20:00+01:00' },
  ].map((item) => ({ id: item.title, type: 'event', category: 'other', ...item }));

  beforeEach(async () => {
    await renderApp('ContentList', { params: { section: 'events' }, items });
    await screen.findByText('Concert');
  });

  it('lists the coming week, then regular events, then later ones', () => {
    expect(getListedTitles()).toEqual(['Reading', 'Concert', 'Market', 'Autumn race']);
  });

  it('hides an event without an end three hours after its start', async () => {
    await advanceTime(3 * MINUTE_MS);

    expect(getListedTitles()).not.toContain('Reading');
  });

  it('narrows the list to this weekend', () => {
    press('radio', 'This weekend');

    expect(getListedTitles()).toEqual(['Reading', 'Concert']);
  });
});
