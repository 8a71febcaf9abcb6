import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createWeeklyHours } from 'testing/opening-hours-fixtures';
import { NOW, renderApp } from 'testing/render-app';

import { HOUR_MS } from '@/lib/berlin-time';

const items = [
  { id: 'walk', type: 'weekend_pick', category: 'walk', title: 'Lake walk' },
  {
    id: 'dinosaurs',
    type: 'weekend_pick',
    category: 'museum',
    title: 'Dinosaurs',
    tags: ['indoor', 'family'],
  },
  { id: 'story', type: 'history_story', category: 'history', title: 'Two towns', year: 1237 },
  { id: 'open', title: 'Late museum', ...createWeeklyHours([5], '10:00', '22:00') },
  { id: 'closing', title: 'Early museum', ...createWeeklyHours([5], '10:00', '18:00') },
];

it('reaches every section while the first sync is still running', async () => {
  await renderApp('Explore', { feed: { getPage: () => new Promise(() => undefined) } });

  const names = [
    ...['Nearby', 'Events', 'Nightlife', 'Essentials', /^This weekend/],
    ...['All itineraries', 'All history stories', 'Flea markets', 'Food and drink'],
    ...['Neighbourhoods', 'Sports and outdoors', 'Historic places', 'Culture'],
  ];
  expect(names.filter((name) => !screen.queryByRole('button', { name }))).toEqual([]);
});

it('offers Retry after the first sync has failed', async () => {
  const feed = { getPage: () => Promise.reject(new Error('Test failure')) };

  await renderApp('Explore', { feed });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('counts the ideas of this weekend', async () => {
  await renderApp('Explore', { items });

  expect(await screen.findByText('15 – 17 January · 2 ideas')).toBeOnTheScreen();
});

it('features next weekend late on Sunday', async () => {
  await renderApp('Explore', { items, now: Date.parse('2027-01-17T20:00+01:00') });

  expect(await screen.findByRole('button', { name: /^Next weekend, 22 – 24/ })).toBeOnTheScreen();
});

it('opens Weekend filtered for a rainy day with children', async () => {
  await renderApp('Explore', { items });

  fireEvent.press(screen.getByRole('button', { name: 'Rainy day with children' }));

  expect(await screen.findByRole('button', { name: /^Dinosaurs/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Lake walk/ })).toBeNull();
});

it('opens the story of the day', async () => {
  await renderApp('Explore', { items });

  fireEvent.press(await screen.findByRole('button', { name: /^Story of the day, Two towns/ }));

  expect(await screen.findByRole('heading', { name: 'Two towns' })).toBeOnTheScreen();
});

it('suggests only venues that stay open for another hour', async () => {
  await renderApp('Explore', { items });

  expect(await screen.findByText('Late museum')).toBeOnTheScreen();
  expect(screen.queryByText('Early museum')).toBeNull();
});

it('syncs on pull to refresh', async () => {
  const { services } = await renderApp('Explore', { items });
  await screen.findByText('Late museum');
  services.feed.getPage.mockClear();
  jest.setSystemTime(NOW + HOUR_MS);

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(services.feed.getPage).toHaveBeenCalled();
});
