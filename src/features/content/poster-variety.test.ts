import { getPosterUrl, separateEqualPosters } from './poster-variety';

const createItems = (urls) => urls.map((url) => ({ images: [{ url, thumbnailUrl: url }] }));

it('moves an item that would repeat the poster before it', () => {
  const items = separateEqualPosters(createItems(['a', 'a', 'b', 'c']));

  expect(items.map(getPosterUrl)).toEqual(['a', 'b', 'a', 'c']);
});

it('keeps all items if their posters cannot be separated', () => {
  expect(separateEqualPosters(createItems(['a', 'a', 'a']))).toHaveLength(3);
});
