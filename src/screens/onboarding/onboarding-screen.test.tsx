import { fireEvent, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';
import { renderApp } from 'testing/render-app';

afterEach(() => jest.mocked(useLocales).mockReturnValue([{ languageCode: 'en' }]));

it.each([
  ['de', 'Willkommen in Berlin'],
  ['fr', 'Welcome to Berlin'],
])('greets a device set to "%s" with "%s"', async (languageCode, greeting) => {
  jest.mocked(useLocales).mockReturnValue([{ languageCode }]);

  await renderApp('Onboarding');

  expect(await screen.findByText(greeting)).toBeOnTheScreen();
});

it('applies the chosen language at once', async () => {
  await renderApp('Onboarding');

  fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

  expect(await screen.findByRole('button', { name: 'Jetzt nicht' })).toBeOnTheScreen();
});

it('opens the system prompt for "Allow location"', async () => {
  const { services } = await renderApp('Onboarding');

  fireEvent.press(screen.getByRole('button', { name: 'Allow location' }));
  await screen.findByText('Transport');

  expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
});

it('skips the system prompt for "Not now"', async () => {
  const { services } = await renderApp('Onboarding');

  fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
  await screen.findByText('Transport');

  expect(services.location.requestPermission).not.toHaveBeenCalled();
});
