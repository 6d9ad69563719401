import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { loadSeason } from '../../dev/history';
import { renderApp } from '../../dev/testing/renderApp';
import { draftOf } from '../../dev/testing/ridden';
import { startTestDevice } from '../../dev/testing/testDevice';
import { samplesFrom } from '../../src/domain/samples';
import { TILE_TIMEOUT_MS } from '../../src/hooks/map/useSatellite';

const GRID = 'Map of the ride';
const StandInView = (props) => <View testID="satellite" {...props} />;
const layOut = (element) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { width: 320, height: 260 } } });

async function openReplay(SatelliteView) {
  const device = await startTestDevice({ ports: { SatelliteView } });
  const rows = Array.from({ length: 60 }, (_, timeS) => ({
    timeS,
    powerW: 100 + timeS,
    lat: 47 + timeS * 1e-4,
    lon: 8,
    trackBreak: timeS === 30,
  }));
  await device.app.rides.add(draftOf('2024-05-04T09:00:00Z', samplesFrom(rows), { name: 'Lakeside' }));
  renderApp(device);
  fireEvent.press(await screen.findByLabelText('History'));
  fireEvent.press(await screen.findByText('Lakeside'));
  const map = await screen.findByTestId('map');
  await act(async () => layOut(map));
  return device;
}

test('a screen reader moves the replay, over a grid that tilts', async () => {
  await openReplay(undefined);
  layOut(screen.getByLabelText(/^Power over the ride/));
  fireEvent(screen.getByLabelText('Replay position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByLabelText('Power 101 W')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('3D'));
  expect(screen.getByTestId('map-track').props.d).toMatch(/^M[^M]+ZM[^M]+Z$/);
  expect(screen.queryByLabelText('Hide satellite view')).toBeNull();
});

test('imagery replaces the grid once it has loaded, and gives way when offline or too slow', async () => {
  const { clock, controls } = await openReplay(StandInView);
  expect(screen.getByLabelText(GRID)).toBeOnTheScreen();
  expect(screen.getByTestId('satellite').props.lines).toHaveLength(2);
  fireEvent(screen.getByTestId('satellite'), 'loaded');
  expect(screen.queryByLabelText(GRID)).toBeNull();

  await act(async () => controls.airplaneMode.setState({ isOn: true }));
  expect(screen.getByLabelText(GRID)).toBeOnTheScreen();
  await act(async () => controls.airplaneMode.setState({ isOn: false }));
  expect(screen.getByTestId('satellite')).toBeOnTheScreen();

  await act(() => clock.advance(TILE_TIMEOUT_MS));
  expect(screen.queryByTestId('satellite')).toBeNull();
  expect(screen.getByText('No satellite imagery')).toBeOnTheScreen();
});

test('a satellite view that crashes leaves the grid and the rest of the screen', async () => {
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await openReplay(() => {
    throw new Error('The key was refused');
  });
  expect(screen.getByLabelText(GRID)).toBeOnTheScreen();
  expect(screen.getByLabelText('Play')).toBeOnTheScreen();
  reactLog.mockRestore();
});

test('Profile draws the curve and the fitness trend of a ridden month', async () => {
  const device = await startTestDevice();
  await loadSeason(device.app, { weeks: 4 });
  renderApp(device);
  fireEvent.press(await screen.findByLabelText('Profile'));
  layOut(await screen.findByLabelText(/^Your best power for each duration/));
  layOut(await screen.findByLabelText(/^Fitness, fatigue and form/));
  fireEvent.press(screen.getByLabelText('Longer effort'));
  expect(screen.getByText('Best 6 min')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^CP \d+ W$/)).toBeOnTheScreen();
});
