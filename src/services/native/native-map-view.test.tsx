import { ThemeProvider } from '@shopify/restyle';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';
import { getMarker, getMarkerLabels, moveMap } from 'testing/map-events';
import { fitToCoordinates } from 'testing/react-native-maps-mock';

import { CITY_CENTRE } from '@/lib/city';
import { getBoundsAround } from '@/lib/geo';
import { darkTheme, lightTheme } from '@/ui/theme';

import { NativeMapView } from './native-map-view';

const BOUNDS = getBoundsAround(CITY_CENTRE, 1000);
const PADDING = { top: 100, right: 20, bottom: 300, left: 10 };
const LINE = {
  id: 'leg',
  polyline: [
    [52.52, 13.4],
    [52.53, 13.41],
  ],
  color: '#224F86',
  width: 5,
};
const PIN = { kind: 'pin', icon: 'pill', color: 'posterRed' };

function createMarker(label, appearance, onPress) {
  return { id: label, label, position: CITY_CENTRE, appearance, onPress };
}

function createMap(props, theme = lightTheme) {
  return (
    <ThemeProvider theme={theme}>
      <NativeMapView
        label="Map"
        bounds={BOUNDS}
        padding={PADDING}
        lines={[]}
        markers={[]}
        isInteractive
        {...props}
      />
    </ThemeProvider>
  );
}

async function renderMap(props, theme) {
  render(createMap(props, theme));
  // The icon font loads asynchronously.
  await act(async () => undefined);
}

const getMapProps = () => screen.getByTestId('map').props;

beforeEach(() => {
  jest.useFakeTimers();
  fitToCoordinates.mockClear();
});

describe('camera', () => {
  it("keeps Google's logo above the bottom padding", async () => {
    await renderMap();

    expect(getMapProps().mapPadding).toEqual({ top: 100, right: 0, bottom: 300, left: 0 });
  });

  it('first fits the bounds without animation, adding only the side padding', async () => {
    await renderMap();

    expect(fitToCoordinates.mock.calls).toEqual([
      [
        [
          { latitude: BOUNDS.south, longitude: BOUNDS.west },
          { latitude: BOUNDS.north, longitude: BOUNDS.east },
        ],
        { edgePadding: { top: 0, right: 20, bottom: 0, left: 10 }, animated: false },
      ],
    ]);
  });

  it('stays in place when it receives equal bounds', async () => {
    await renderMap();

    screen.rerender(createMap({ bounds: { ...BOUNDS } }));

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it('animates back to the bounds when cameraRevision changes', async () => {
    await renderMap();

    screen.rerender(createMap({ cameraRevision: 1 }));

    expect(fitToCoordinates.mock.lastCall[1].animated).toBe(true);
  });

  it('reports the fitted viewport without waiting for the library', async () => {
    const onViewportChange = jest.fn();

    await renderMap({ onViewportChange });

    // 2,000 m in the 360 points between the side paddings.
    const [{ zoom }] = onViewportChange.mock.calls[0];
    expect(zoom).toBeCloseTo(14.07, 1);
    expect(onViewportChange.mock.invocationCallOrder[0]).toBeLessThan(
      fitToCoordinates.mock.invocationCallOrder[0],
    );
  });

  it("derives the zoom from the map's own width", async () => {
    const onViewportChange = jest.fn();
    await renderMap({ onViewportChange });
    const region = {
      latitude: 52.5,
      longitude: 13.4,
      latitudeDelta: 0.1,
      longitudeDelta: 360 / 2 ** 12,
    };

    fireEvent(screen.getByTestId('map'), 'layout', {
      nativeEvent: { layout: { width: 256, height: 700 } },
    });
    fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);

    expect(onViewportChange.mock.lastCall[0].zoom).toBe(12);
  });
});

describe('lines', () => {
  it('passes colour, width and stacking order', async () => {
    await renderMap({ lines: [{ ...LINE, id: 'casing', color: '#FFFFFF', width: 8 }, LINE] });

    expect(screen.getAllByTestId('map-polyline').map(({ props }) => props)).toMatchObject([
      { strokeColor: '#FFFFFF', strokeWidth: 8, zIndex: 0 },
      { strokeColor: '#224F86', strokeWidth: 5, zIndex: 1 },
    ]);
  });

  it("measures dashes in the platform's unit", async () => {
    await renderMap({ lines: [{ ...LINE, isDashed: true }] });

    // 3,900 m across 390 points.
    moveMap(CITY_CENTRE, 1950);

    const expectedLength = expect.closeTo(Platform.OS === 'ios' ? 60 : 6 * PixelRatio.get(), 1);
    expect(screen.getByTestId('map-polyline').props).toMatchObject({
      lineDashPattern: [expectedLength, expectedLength],
      lineCap: 'butt',
    });
  });

  it('replaces the native line when its dashes are removed', async () => {
    await renderMap({ lines: [{ ...LINE, isDashed: true }] });
    const dashedLine = screen.getByTestId('map-polyline');

    screen.rerender(createMap({ lines: [LINE] }));

    expect(dashedLine).not.toBeOnTheScreen();
  });
});

describe('markers', () => {
  it('stops taking snapshots of a settled marker', async () => {
    await renderMap({ markers: [createMarker('Pin', PIN)] });
    expect(getMarker('Pin').props.tracksViewChanges).toBe(true);

    await act(() => jest.advanceTimersByTimeAsync(500));

    expect(getMarker('Pin').props.tracksViewChanges).toBe(false);
  });

  it('takes a new snapshot when the appearance changes', async () => {
    await renderMap({ markers: [createMarker('Stop', { kind: 'number', value: 1 })] });
    await act(() => jest.advanceTimersByTimeAsync(500));

    screen.rerender(createMap({ markers: [createMarker('Stop', { kind: 'number', value: 2 })] }));

    expect(getMarker('Stop').props.tracksViewChanges).toBe(true);
  });

  it('draws the selected pin above others, whatever their order', async () => {
    await renderMap({
      markers: [createMarker('Selected', { ...PIN, isSelected: true }), createMarker('Other', PIN)],
    });

    expect(getMarker('Selected').props.zIndex).toBeGreaterThan(getMarker('Other').props.zIndex);
  });

  it('is tappable only if it has an action', async () => {
    await renderMap({
      markers: [createMarker('Pin', PIN, jest.fn()), createMarker('You', { kind: 'user' })],
    });

    expect([getMarker('Pin').props.tappable, getMarker('You').props.tappable]).toEqual([
      true,
      false,
    ]);
  });

  it("does not report a marker's press as a press on the map", async () => {
    const onPress = jest.fn();
    await renderMap({ onPress });

    fireEvent.press(screen.getByTestId('map'), { nativeEvent: { action: 'marker-press' } });

    expect(onPress).not.toHaveBeenCalled();
  });

  it('unmounts a removed marker', async () => {
    await renderMap({ markers: [createMarker('Pin', PIN)] });

    screen.rerender(createMap({ markers: [] }));

    expect(getMarkerLabels()).toEqual([]);
  });
});

it('leaves touches to its parent when it is not interactive', async () => {
  await renderMap({ isInteractive: false });

  expect(screen.root).toHaveProp('pointerEvents', 'none');
  expect(getMapProps()).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

it("follows the app's dark theme", async () => {
  await renderMap({}, darkTheme);

  expect(getMapProps().userInterfaceStyle).toBe('dark');
  expect(getMapProps().customMapStyle[0].stylers).toEqual([{ color: darkTheme.colors.mapLand }]);
});
