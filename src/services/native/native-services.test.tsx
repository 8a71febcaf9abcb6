import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { ThemeProvider } from '@shopify/restyle';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Alert, Platform } from 'react-native';

import { lightTheme } from '@/ui/theme';

import { nativeServices } from './native-services';

jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-location', () => ({
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const CONFIRMATION = {
  title: 'Delete?',
  message: 'For good.',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
};

it.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'denied'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'blocked'],
])('reads the location permission %j as "%s"', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await nativeServices.location.getPermission()).toBe(expected);
});

it('asks for a new position if the last known one is too old', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 52.5, longitude: 13.4 },
  });

  expect(await nativeServices.location.getPosition()).toEqual({ lat: 52.5, lng: 13.4 });
});

it('reports the accuracy of a position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 52.5, longitude: 13.4, accuracy: 2000 },
  });

  expect((await nativeServices.location.getPosition()).accuracyMeters).toBe(2000);
});

it("turns NetInfo's third-party reachability probe off", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.calls[0];

  expect(reachabilityShouldRun()).toBe(false);
});

it.each([
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', (isConnected, expected) => {
  const listener = jest.fn();
  nativeServices.subscribeToConnectivity(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

it.each([
  ['the destructive button', (buttons) => buttons[1].onPress(), true],
  ['Cancel', (buttons) => buttons[0].onPress(), false],
  ['the Android back button', (_buttons, options) => options.onDismiss(), false],
])('resolves a confirmation that is answered with %s', async (_description, answer, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons, options) => answer(buttons, options));

  expect(await nativeServices.confirm(CONFIRMATION)).toBe(expected);
});

describe('the date and time field', () => {
  function openPicker(onChange) {
    const openOnAndroid = jest
      .spyOn(DateTimePickerAndroid, 'open')
      .mockImplementation(() => undefined);
    render(
      <ThemeProvider theme={lightTheme}>
        <nativeServices.DateTimeField
          label="Time"
          mode="time"
          value={Date.parse('2027-01-15T19:00:00Z')}
          onChange={onChange}
        />
      </ThemeProvider>,
    );
    if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
    fireEvent.press(screen.getByRole('button', { name: 'Time, 20:00' }));
    return openOnAndroid.mock.lastCall[0];
  }

  it('opens the picker in Berlin time', () => {
    expect(openPicker(jest.fn()).timeZoneName).toBe('Europe/Berlin');
  });

  it('reports the picked instant', () => {
    const onChange = jest.fn();

    openPicker(onChange).onValueChange({}, new Date(60_000));

    expect(onChange).toHaveBeenCalledWith(60_000);
  });
});
