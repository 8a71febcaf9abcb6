import { fireEvent, screen } from '@testing-library/react-native';
import { createWeeklyHours } from 'testing/opening-hours-fixtures';
import { renderApp } from 'testing/render-app';

const items = [
  { id: 'pick', type: 'weekend_pick', category: 'walk', title: 'Lake walk', tags: ['free'] },
  {
    id: 'concert',
    type: 'event',
    category: 'music',
    title: 'Late concert',
    startsAt: '2027-01-15T21:00+01:00',
    endsAt: '2027-01-15T23:00+01:00',
    priceNote: '€12',
  },
  {
    id: 'puppets',
    type: 'event',
    category: 'theatre',
    title: 'Puppet show',
    tags: ['indoor', 'family'],
    startsAt: '2027-01-16T15:00+01:00',
  },
  {
    id: 'flea-market',
    category: 'flea_market',
    subcategory: 'antiques',
    title: 'Antiques market',
    district: 'pankow',
    ...createWeeklyHours([7], '10:00', '18:00'),
  },
  {
    id: 'exhibition',
    type: 'event',
    category: 'exhibition',
    title: 'Neon signs',
    startsAt: '2026-12-01T00:00+01:00',
    endsAt: '2027-03-14T23:59:59+01:00',
  },
  {
    id: 'museum',
    category: 'culture',
    subcategory: 'museum',
    title: 'Toy museum',
    tags: ['indoor', 'family'],
    ...createWeeklyHours([6, 7], '10:00', '17:00'),
  },
];

async function renderWeekend(options = {}) {
  const app = await renderApp('Weekend', { items, ...options });
  await screen.findByText('Editors’ picks');
  return app;
}

const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const getListedTitles = () =>
  items.map((item) => item.title).filter((title) => screen.queryByText(title));

it('shows picks, the days, exhibitions and venues in this order', async () => {
  await renderWeekend();

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

  expect(headings.filter((heading) => heading !== 'Weekend')).toEqual([
    'Editors’ picks',
    'Tonight',
    'Saturday',
    'Sunday',
    'Exhibitions and more',
    'Museums, cinemas and theatres',
  ]);
});

it('prints the dates of this weekend', async () => {
  await renderWeekend();

  expect(screen.getByText('15 – 17 January')).toBeOnTheScreen();
});

it.each([
  'Late concert, Music, 21:00 – 23:00 · €12, Mitte',
  'Puppet show, Theatre, 15:00, Mitte',
  'Antiques market, Antiques, 10:00 – 18:00, Pankow',
  'Neon signs, Exhibition, Until 14 March, Mitte',
  'Toy museum, Museum, Sat, Sun 10:00 – 17:00, Mitte',
])('describes the row "%s"', async (name) => {
  await renderWeekend();

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('finds a rainy Saturday with children in three taps', async () => {
  await renderWeekend();

  press('radio', 'Sat');
  press('checkbox', 'Indoor');
  press('checkbox', 'Family');

  expect(getListedTitles()).toEqual(['Puppet show', 'Toy museum']);
});

it('filters by the subcategory of a venue', async () => {
  await renderWeekend();

  press('button', 'Type');
  press('radio', 'Museum');

  expect(getListedTitles()).toEqual(['Toy museum']);
});

it('shows a day that is chosen in the date sheet', async () => {
  await renderWeekend();

  press('button', 'Pick a date');
  press('radio', 'Sunday, 24 January');

  expect(getListedTitles()).toEqual(['Lake walk', 'Antiques market', 'Neon signs', 'Toy museum']);
});

it('claims no hours on a date beyond the published intervals', async () => {
  await renderWeekend({ params: { dateFilter: { kind: 'day', day: '2027-05-09' } } });

  expect(
    screen.getByRole('button', { name: /^Antiques market.*Hours not confirmed yet/ }),
  ).toBeOnTheScreen();
});

it('restores the list with Reset when nothing matches', async () => {
  await renderWeekend();
  press('button', 'All districts');
  press('radio', 'Spandau');

  press('button', 'Reset filters');

  expect(getListedTitles()).toHaveLength(items.length);
});

it('offers next weekend late on Sunday', async () => {
  await renderWeekend({ now: Date.parse('2027-01-17T20:00+01:00') });

  press('button', 'See next weekend');

  expect(await screen.findByText('22 – 24 January')).toBeOnTheScreen();
});
