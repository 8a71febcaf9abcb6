import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { renderApp } from 'testing/render-app';

const images = [{ url: '/images/full.webp', thumbnailUrl: '/images/small.webp', alt: 'The gate' }];

const getImageProps = () =>
  screen.UNSAFE_getAllByType(Image).find(({ props }) => props.accessibilityLabel === 'The gate')
    .props;

async function renderFailedImage() {
  const app = await renderApp('PlaceDetail', {
    params: { id: 'gate' },
    items: [{ id: 'gate', images }],
  });
  await screen.findByRole('button', { name: 'Directions' });
  await app.setOnline(false);
  await act(async () => getImageProps().onError());
  return app;
}

it('falls back to the other size', async () => {
  await renderFailedImage();

  expect(getImageProps().source).toBe('https://api.example.org/images/small.webp');
});

it('loads a failed image again on reconnect', async () => {
  const { setOnline } = await renderFailedImage();

  await setOnline(true);

  expect(getImageProps().source).toBe('https://api.example.org/images/full.webp');
});
