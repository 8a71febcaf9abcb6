import { formatYears, getStoryEra } from './eras';
import { createTimeline, findAdjacentStories, findNearestStories } from './story-rules';

const stories = [
  { id: 'airlift', era: 'division', year: 1948, lat: 52.48, lng: 13.39 },
  { id: 'four-sectors', era: 'division', year: 1945 },
  { id: 'surrender', era: 'nazi_era', year: 1945, lat: 52.49, lng: 13.54 },
  { id: 'twin-towns', era: 'beginnings', year: 1237, lat: 52.52, lng: 13.41 },
];

it('heads each era that has stories, and features its first story', () => {
  const entries = createTimeline(stories);

  expect(entries.map((entry) => `${entry.kind} ${entry.story?.id ?? entry.era}`)).toEqual([
    'era beginnings',
    'feature twin-towns',
    'era nazi_era',
    'feature surrender',
    'era division',
    'feature four-sectors',
    'story airlift',
  ]);
});

it('finds the adjacent stories across eras', () => {
  expect(findAdjacentStories(stories, 'surrender')).toMatchObject({
    previous: { id: 'twin-towns' },
    next: { id: 'four-sectors' },
  });
});

it('has no story before the first', () => {
  expect(findAdjacentStories(stories, 'twin-towns').previous).toBeUndefined();
});

it('sorts the stories that have a position by distance', () => {
  const nearestStories = findNearestStories(stories, { lat: 52.47, lng: 13.4 });

  expect(nearestStories.map((story) => story.id)).toEqual(['airlift', 'twin-towns', 'surrender']);
});

it('files a story of an unknown era under its year', () => {
  expect(getStoryEra({ era: 'cold_war', year: 1961 })).toBe('division');
});

it.each([
  [{ year: 1961 }, '1961'],
  [{ year: 1961, endYear: 1961 }, '1961'],
  [{ year: 1948, endYear: 1949 }, '1948 – 1949'],
])('formats %j as "%s"', (years, expected) => {
  expect(formatYears(years)).toBe(expected);
});
