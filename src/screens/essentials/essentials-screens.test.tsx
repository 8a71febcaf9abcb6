import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from 'testing/render-app';

const items = [
  { id: 'bins', type: 'essential', category: 'waste', title: 'Bins guide' },
  { id: 'pets', type: 'essential', category: 'pets', title: 'Animals guide' },
  {
    id: 'doctor',
    type: 'essential',
    category: 'health',
    title: 'Doctor guide',
    body: 'Call [030 19240](tel:+493019240).',
  },
];

it.each(['112', '110', '116117'])('calls %s before the first sync', async (number) => {
  const feed = { getPage: () => Promise.reject(new Error('Test failure')) };
  const { services } = await renderApp('Essentials', { isOnline: false, feed });

  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^Call ${number},`) }));

  expect(services.openUrl).toHaveBeenCalledWith(`tel:${number}`);
});

it('lists the most urgent category first, and an unknown one last', async () => {
  await renderApp('Essentials', { items });

  const titles = await screen.findAllByText(/ guide$/);

  expect(titles.map((title) => title.props.children)).toEqual([
    'Doctor guide',
    'Bins guide',
    'Animals guide',
  ]);
});

it('calls a phone number in an article', async () => {
  const { services } = await renderApp('Essentials', { items });
  fireEvent.press(await screen.findByRole('button', { name: /^Doctor guide/ }));

  fireEvent.press(await screen.findByRole('link', { name: '030 19240' }));

  expect(services.openUrl).toHaveBeenCalledWith('tel:+493019240');
});

it('shows the official-source note below an article', async () => {
  await renderApp('EssentialArticle', { params: { id: 'bins' }, items });

  expect(await screen.findByText(/Check the official source/)).toBeOnTheScreen();
});
